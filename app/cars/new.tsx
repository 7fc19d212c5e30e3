export { AddCarPage as default } from '../../src/pages/AddCarPage';
