export { NearbyHelpPage as default } from '../src/pages/NearbyHelpPage';
