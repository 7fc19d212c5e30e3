export { IconGridPage as default } from '../../src/pages/IconGridPage';
