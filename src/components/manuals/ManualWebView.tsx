import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { WebView } from 'react-native-webview';

import { useDisplay } from '../../contexts/DisplayContext';
import { isPdfUrl, isSameOrigin } from '../../utils/url';
import { OpenInBrowserPrompt } from './OpenInBrowserPrompt';

interface Props {
  url: string;
  onLoadError: () => void;
}

export function ManualWebView({ url, onLoadError }: Props): ReactNode {
  const { strings } = useDisplay();
  const [progress, setProgress] = useState(0);
  const [needsBrowser, setNeedsBrowser] = useState(!canDisplay(url));

  function canDisplay(requestUrl: string): boolean {
    // Android's WebView downloads a PDF and shows a blank page.
    return isSameOrigin(requestUrl, url) && !(Platform.OS === 'android' && isPdfUrl(requestUrl));
  }

  function shouldLoadRequest(request: { url: string; isTopFrame: boolean }): boolean {
    const isAllowed = canDisplay(request.url);
    if (!isAllowed && request.isTopFrame) {
      setNeedsBrowser(true);
    }
    return isAllowed;
  }

  if (needsBrowser) {
    return <OpenInBrowserPrompt />;
  }
  return (
    <>
      {progress < 1 && <ProgressBar progress={progress} aria-label={strings.common.loading} />}
      <WebView
        testID="manual-web-view"
        source={{ uri: url }}
        incognito
        // A URL outside `originWhitelist` would be passed to the OS; `shouldLoadRequest` decides.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={shouldLoadRequest}
        onLoadProgress={({ nativeEvent }) => setProgress(nativeEvent.progress)}
        onError={onLoadError}
        onHttpError={onLoadError}
        onRenderProcessGone={onLoadError}
        onContentProcessDidTerminate={onLoadError}
      />
    </>
  );
}
