import { type ReactElement, useEffect } from 'react';

import type { PdfViewAdapter, PdfViewProps } from '@/adapters/pdf-view/types';

import { isSimulated } from './simulated-conditions';

function PdfView({
  uri,
  accessibilityLabel,
  backgroundColor,
  onError,
}: PdfViewProps): ReactElement {
  // A browser's viewer reports no error to the page.
  useEffect(() => {
    if (isSimulated('pdfUnreadable')) onError();
  }, [onError]);

  return (
    <iframe
      title={accessibilityLabel}
      src={`${uri}#toolbar=0&view=FitH`}
      style={{ flex: 1, border: 0, backgroundColor }}
    />
  );
}

/** Uses the browser's own PDF viewer. */
export const browserPdfView: PdfViewAdapter = { PdfView };
