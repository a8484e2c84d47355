import { type ReactElement, useEffect } from 'react';

import type { PdfViewAdapter, PdfViewProps } from '@/adapters/pdf-view/types';

function PdfView({
  uri,
  accessibilityLabel,
  backgroundColor,
  onError,
}: PdfViewProps): ReactElement | null {
  useEffect(() => {
    if (!navigator.pdfViewerEnabled) onError();
  }, [onError]);

  if (!navigator.pdfViewerEnabled) return null;
  return (
    <iframe
      title={accessibilityLabel}
      src={`${uri}#toolbar=0&view=FitH`}
      style={{ flex: 1, border: 0, backgroundColor }}
    />
  );
}

/** Uses the browser's own PDF viewer, and reports an error in a browser that has none. */
export const browserPdfView: PdfViewAdapter = { PdfView };
