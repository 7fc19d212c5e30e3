import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { WebView } from 'react-native-webview';

import { useDisplay } from '../../contexts/DisplayContext';
import { useShowToast } from '../../contexts/ToastContext';
import { createPaperTheme } from '../../theme/paperTheme';
import { isPdfUrl, isSameOrigin } from '../../utils/url';
import { ManualUnavailable } from './ManualUnavailable';
import { OpenInBrowserPrompt } from './OpenInBrowserPrompt';

export function ManualWebView({ url }: { url: string }): ReactNode {
  const { palette, strings } = useDisplay();
  const showToast = useShowToast();
  const [progress, setProgress] = useState(0);
  const [needsBrowser, setNeedsBrowser] = useState(!canDisplay(url));
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  function handleLoadError(): void {
    setHasLoadFailed(true);
    setProgress(0);
  }

  function canDisplay(requestUrl: string): boolean {
    // Android's WebView downloads a PDF and shows a blank page.
    return isSameOrigin(requestUrl, url) && !(Platform.OS === 'android' && isPdfUrl(requestUrl));
  }

  function shouldLoadRequest(request: { url: string; isTopFrame?: boolean }): boolean {
    const isAllowed = canDisplay(request.url);
    // Android omits `isTopFrame`. A page that has loaded stays open when a link on it is refused.
    if (!isAllowed && request.isTopFrame !== false) {
      if (progress < 1) {
        setNeedsBrowser(true);
      } else {
        showToast(strings.manual.linkNeedsBrowser);
      }
    }
    return isAllowed;
  }

  if (hasLoadFailed) {
    return <ManualUnavailable onRetry={() => setHasLoadFailed(false)} />;
  }
  if (needsBrowser) {
    return <OpenInBrowserPrompt />;
  }
  return (
    <>
      {progress < 1 && (
        <ProgressBar
          theme={createPaperTheme(palette)}
          progress={progress}
          aria-label={strings.common.loading}
        />
      )}
      <WebView
        testID="manual-web-view"
        source={{ uri: url }}
        incognito
        setSupportMultipleWindows={false}
        // A URL outside `originWhitelist` would be passed to the OS; `shouldLoadRequest` decides.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={shouldLoadRequest}
        onLoadProgress={({ nativeEvent }) => setProgress(nativeEvent.progress)}
        onError={handleLoadError}
        onHttpError={handleLoadError}
        onRenderProcessGone={handleLoadError}
        onContentProcessDidTerminate={handleLoadError}
      />
    </>
  );
}
