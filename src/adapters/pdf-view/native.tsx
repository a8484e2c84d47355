import type { ReactElement } from 'react';
import { View } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewAdapter, PdfViewProps } from './types';

/** Large-format drawings are unreadable at the library's default limit of 3. */
const MAX_SCALE = 8;

function PdfView({
  uri,
  accessibilityLabel,
  backgroundColor,
  onError,
}: PdfViewProps): ReactElement {
  return (
    <View className="flex-1" accessibilityLabel={accessibilityLabel}>
      <Pdf
        source={{ uri }}
        maxScale={MAX_SCALE}
        trustAllCerts={false}
        onError={onError}
        style={{ flex: 1, backgroundColor }}
      />
    </View>
  );
}

export const nativePdfView: PdfViewAdapter = { PdfView };
