export { EmergencyDetailPage as default } from '../../src/pages/EmergencyDetailPage';
