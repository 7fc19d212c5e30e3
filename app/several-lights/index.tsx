export { SeveralLightsPage as default } from '../../src/pages/SeveralLightsPage';
