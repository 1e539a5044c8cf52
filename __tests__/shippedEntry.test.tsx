import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import 'react-native-gesture-handler/jestSetup';
import { Snackbar } from 'react-native-snackbar';
import '../index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-snackbar', () => ({ Snackbar: { show: jest.fn() } }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.setTimeout(120_000);
jest.useFakeTimers({ now: new Date(2027, 0, 15, 20) });

const [[Root]] = registerRootComponent.mock.calls;

async function tap(role, name) {
  // Every simulated touch lands at the same point, so quick ones would be a double tap.
  await act(() => jest.advanceTimersByTimeAsync(500));
  await userEvent.press(await screen.findByRole(role, { name }));
}

beforeEach(async () => {
  await AsyncStorage.clear();
  render(<Root />);
  await tap('button', 'I am 20 or over');
});

async function recordLostBet() {
  await tap('button', 'Add');
  await tap('radio', '1,000');
  await tap('button', 'Save as lost');
  await screen.findByLabelText('January profit −¥1,000');
}

it("keeps a bet in the phone's storage, and says so in its snackbar", async () => {
  await recordLostBet();
  expect(Snackbar.show).toHaveBeenLastCalledWith(expect.objectContaining({ text: 'Saved' }));
  screen.unmount();
  render(<Root />);
  expect(await screen.findByLabelText('Stake ¥1,000')).toBeOnTheScreen();
});

it('lets a screen reader delete, and survives an undo that fires twice', async () => {
  await recordLostBet();
  await tap('tab', 'History');
  const row = await screen.findByRole('button', { name: /No combinations/ });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await screen.findByText('No tickets here');

  const { action, duration } = Snackbar.show.mock.lastCall[0];
  expect(duration).toBe(8000);
  await act(() => Promise.all([action.onPress(), action.onPress()]));
  expect(await screen.findByText('1 ticket')).toBeOnTheScreen();
});

it('says that the paid plan is not on sale, and offers no trial', async () => {
  await tap('tab', 'Analysis');
  await tap('tab', 'Conditions');
  expect(await screen.findAllByText('The paid plan is not on sale yet.')).toHaveLength(7);
  expect(screen.queryByText('Try it free')).toBeNull();

  await tap('tab', 'Home');
  await tap('button', 'Settings');
  await tap('button', /^Plan/);
  expect(await screen.findByText('The paid plan is not on sale yet.')).toBeOnTheScreen();
  expect(screen.getAllByRole('button')).toEqual([screen.getByLabelText('Back')]);
});
