import type { ReactElement } from 'react';
import { WebView as NativeWebView } from 'react-native-webview';

import type { WebViewAdapter, WebViewProps } from './types';

function WebView({ uri, accessibilityLabel, onMessage, onError }: WebViewProps): ReactElement {
  return (
    <NativeWebView
      source={{ uri }}
      accessibilityLabel={accessibilityLabel}
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      style={{ backgroundColor: 'transparent' }}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onError={onError}
      onHttpError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}

export const nativeWebView: WebViewAdapter = { WebView };
