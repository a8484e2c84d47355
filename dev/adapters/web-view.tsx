import { type ReactElement, useEffect, useRef } from 'react';

import type { WebViewAdapter, WebViewProps } from '@/adapters/web-view/types';

/** A frame reports no load failure, so the screen's own timeout covers that case. */
function WebView({ uri, accessibilityLabel, onMessage }: WebViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function forwardMessage({ source, data }: MessageEvent): void {
      if (source === frameRef.current?.contentWindow) onMessage(String(data));
    }
    window.addEventListener('message', forwardMessage);
    return () => window.removeEventListener('message', forwardMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frameRef}
      title={accessibilityLabel}
      src={uri}
      allow="autoplay; fullscreen"
      style={{ flex: 1, border: 0, minHeight: 0 }}
    />
  );
}

export const browserWebView: WebViewAdapter = { WebView };
