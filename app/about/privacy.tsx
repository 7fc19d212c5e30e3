export { PrivacyNoticePage as default } from '../../src/pages/PrivacyNoticePage';
