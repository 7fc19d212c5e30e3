export { RootNavigator as default } from '../src/pages/RootNavigator';
