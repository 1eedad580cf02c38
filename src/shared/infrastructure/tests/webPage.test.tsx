import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativeWebPage } from '../views/NativeWebPage';

jest.mock('react-native-webview', () => ({
  WebView: (props: object) => {
    const { View } = require('react-native');
    return <View testID="web-view" {...props} />;
  },
}));

const PAGE_URL = 'https://shop.example/tile';

function postMessage(data: string): jest.Mock {
  const onMetadata = jest.fn();
  render(<NativeWebPage url={PAGE_URL} onMetadata={onMetadata} />);
  fireEvent(screen.getByTestId('web-view'), 'message', { nativeEvent: { data } });
  return onMetadata;
}

test('a URL that is not http or https reports an error and loads nothing', () => {
  const onError = jest.fn();

  render(<NativeWebPage url="file:///etc/hosts" onError={onError} />);

  expect(onError).toHaveBeenCalled();
  expect(screen.queryByTestId('web-view')).toBeNull();
});

test('the page cannot navigate to another scheme', () => {
  render(<NativeWebPage url={PAGE_URL} />);
  const { onShouldStartLoadWithRequest } = screen.getByTestId('web-view').props;

  expect(onShouldStartLoadWithRequest({ url: 'market://details?id=shop' })).toBe(false);
});

test('the page’s title and image are reported', () => {
  const metadata = { title: 'Zellige tile', imageUrl: 'https://shop.example/tile.jpg' };

  expect(postMessage(JSON.stringify(metadata))).toHaveBeenCalledWith(metadata);
});

test('an image that is not on the web is dropped', () => {
  const onMetadata = postMessage('{"title": "Tile", "imageUrl": "file:///photo.jpg"}');

  expect(onMetadata).toHaveBeenCalledWith({ title: 'Tile', imageUrl: null });
});

test.each(['not JSON', '{"title": 7}'])('the message %j is ignored', message => {
  expect(postMessage(message)).not.toHaveBeenCalled();
});
