import type { ComponentType } from 'react';

export interface PdfViewProps {
  /** A file on this device. */
  uri: string;
  accessibilityLabel: string;
  backgroundColor: string;
  onError: () => void;
}

export interface PdfViewAdapter {
  PdfView: ComponentType<PdfViewProps>;
}
