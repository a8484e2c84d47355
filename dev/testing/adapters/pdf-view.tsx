import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PdfViewAdapter, PdfViewProps } from '@/adapters/pdf-view/types';

function PdfView({ accessibilityLabel }: PdfViewProps): ReactElement {
  return <View accessible accessibilityLabel={accessibilityLabel} />;
}

export const testPdfView: PdfViewAdapter = { PdfView };
