export { WarningDetailPage as default } from '../../src/pages/WarningDetailPage';
