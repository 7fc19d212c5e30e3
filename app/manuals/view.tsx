export { ManualViewerPage as default } from '../../src/pages/ManualViewerPage';
