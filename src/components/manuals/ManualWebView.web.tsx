// A frame refused by X-Frame-Options stays blank and fires no error, so the web never embeds one.
export { OpenInBrowserPrompt as ManualWebView } from './OpenInBrowserPrompt';
