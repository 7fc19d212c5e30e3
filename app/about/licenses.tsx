export { OpenSourceNoticesPage as default } from '../../src/pages/OpenSourceNoticesPage';
