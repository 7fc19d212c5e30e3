export { EditCarPage as default } from '../../src/pages/EditCarPage';
