export { BrowsePage as default } from '../src/pages/BrowsePage';
