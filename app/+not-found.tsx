export { UnknownAddressPage as default } from '../src/pages/UnknownAddressPage';
