export { SeveralLightsAnswerPage as default } from '../../src/pages/SeveralLightsAnswerPage';
