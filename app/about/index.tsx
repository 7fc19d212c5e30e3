export { AboutBattiPage as default } from '../../src/pages/AboutBattiPage';
