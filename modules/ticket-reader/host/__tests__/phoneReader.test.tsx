import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createPhoneTicketReader } from '../..';

const mockPostMessage = jest.fn();

jest.mock('../locatePage', () => ({ locatePage: async () => 'file:///reader.html' }));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ size: 3, base64: async () => 'UE5H' })),
}));
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    WebView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
      return <View testID="page" {...props} />;
    },
  };
});

const webView = () => screen.queryByTestId('page', { includeHiddenElements: true });

async function startReading() {
  const { reader, Host } = createPhoneTicketReader();
  render(<Host />);
  expect(webView()).toBeNull();
  const reading = reader.read('file:///screenshot.png');
  await act(() => jest.advanceTimersByTimeAsync(0));
  return { reading };
}

const pageSays = (message: object) =>
  fireEvent(webView()!, 'message', { nativeEvent: { data: JSON.stringify(message) } });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('mounts a WebView for a read, and passes the image and the answer through it', async () => {
  const { reading } = await startReading();
  pageSays({ type: 'ready' });
  expect(JSON.parse(mockPostMessage.mock.lastCall[0])).toMatchObject({ imageBase64: 'UE5H' });
  pageSays({ type: 'done', reading: { rows: [], failure: 'notAnImage' } });
  expect(await reading).toEqual({ rows: [], failure: 'notAnImage' });
});

it.each(['contentProcessDidTerminate', 'renderProcessGone', 'error'])(
  'fails the read and drops the WebView on %s',
  async (event) => {
    const { reading } = await startReading();
    fireEvent(webView()!, event);
    expect(await reading).toEqual({ rows: [], failure: 'readerFailed' });
    expect(webView()).toBeNull();
  },
);
