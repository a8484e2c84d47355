import { fireEvent, render, screen } from '@testing-library/react-native';

import { nativeWebView } from '../native';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderWebView() {
  const handlers = { onMessage: jest.fn(), onError: jest.fn() };
  render(
    <nativeWebView.WebView
      uri="https://bugle.test/player"
      accessibilityLabel="Video"
      {...handlers}
    />,
  );
  return { ...handlers, view: screen.getByLabelText('Video') };
}

describe('native web view', () => {
  it('lets the page start its video inline', () => {
    expect(renderWebView().view.props).toMatchObject({
      source: { uri: 'https://bugle.test/player' },
      allowsInlineMediaPlayback: true,
      mediaPlaybackRequiresUserAction: false,
    });
  });

  it('passes on the string that the page posts', () => {
    const { view, onMessage } = renderWebView();

    fireEvent(view, 'message', { nativeEvent: { data: 'ready' } });

    expect(onMessage).toHaveBeenCalledWith('ready');
  });

  it.each(['error', 'httpError', 'contentProcessDidTerminate', 'renderProcessGone'])(
    'reports the %s event as an error',
    (eventName) => {
      const { view, onError } = renderWebView();

      fireEvent(view, eventName, { nativeEvent: {} });

      expect(onError).toHaveBeenCalledTimes(1);
    },
  );
});
