import type { ReactElement } from 'react';

import type { PdfViewAdapter, PdfViewProps } from '@/adapters/pdf-view/types';

function PdfView({ uri, accessibilityLabel, backgroundColor }: PdfViewProps): ReactElement {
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
