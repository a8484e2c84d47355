import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import type { WebViewAdapter, WebViewProps } from '@/adapters/web-view/types';

export interface TestWebView extends WebViewAdapter {
  /** The address of the mounted page. */
  getUri: () => string | undefined;
  postMessage: (message: string) => void;
  failLoading: () => void;
}

export function createTestWebView(): TestWebView {
  let mountedProps: WebViewProps | undefined;

  function WebView(props: WebViewProps): ReactElement {
    useEffect(() => {
      mountedProps = props;
      return () => {
        mountedProps = undefined;
      };
    }, [props]);
    return <View accessible accessibilityLabel={props.accessibilityLabel} />;
  }

  return {
    WebView,
    getUri: () => mountedProps?.uri,
    postMessage: (message) => mountedProps?.onMessage(message),
    failLoading: () => mountedProps?.onError(),
  };
}
