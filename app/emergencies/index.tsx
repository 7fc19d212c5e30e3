export { EmergenciesPage as default } from '../../src/pages/EmergenciesPage';
