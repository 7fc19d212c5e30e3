export { MyCarsPage as default } from '../src/pages/MyCarsPage';
