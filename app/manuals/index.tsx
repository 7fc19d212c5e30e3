export { ManualsPage as default } from '../../src/pages/ManualsPage';
