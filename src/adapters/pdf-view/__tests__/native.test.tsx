import { fireEvent, render, screen } from '@testing-library/react-native';

import { nativePdfView } from '../native';

jest.mock('react-native-pdf', () => 'Pdf');

it('opens the local file and reports when it cannot be drawn', () => {
  const onError = jest.fn();
  render(
    <nativePdfView.PdfView
      uri="file:///plan.pdf"
      accessibilityLabel="Plan"
      backgroundColor="white"
      onError={onError}
    />,
  );

  fireEvent(screen.UNSAFE_getByProps({ trustAllCerts: false }), 'error');

  expect(screen.UNSAFE_getByProps({ trustAllCerts: false }).props.source).toEqual({
    uri: 'file:///plan.pdf',
  });
  expect(onError).toHaveBeenCalled();
});
