import type { ComponentType } from 'react';

export interface WebViewProps {
  uri: string;
  accessibilityLabel: string;
  /** Receives each string that the page posts to its host. */
  onMessage: (message: string) => void;
  /** The page failed to load, or the system ended its process. */
  onError: () => void;
}

export interface WebViewAdapter {
  WebView: ComponentType<WebViewProps>;
}
