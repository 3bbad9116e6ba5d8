import { ExpoRoot } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Appearance, Platform, StyleSheet } from 'react-native';
import { files } from '@/device/phone';
import { darkPalette } from '@/theme/colors';
import { filesIn, launch, see, settle, tap, wait } from './support/app';
import { expoModules, isMicrophoneOn, phone } from './support/natives';

/** The props of the host components, which are what the native side is given. */
const nativeProps = (name) =>
  screen
    .UNSAFE_getByType(ExpoRoot)
    .findAll(({ type }) => typeof type === 'string' && name.test(type))
    .map(({ props }) => props);

test('Dark reaches the system’s own views and the stack’s backdrop, and System lets go', async () => {
  const setScheme = jest.spyOn(Appearance, 'setColorScheme');
  await launch({ url: '/settings' });
  await tap('Dark');
  expect(setScheme).toHaveBeenLastCalledWith('dark');
  const [stack] = nativeProps(/^RNSScreenStack$/);
  expect(stack.nativeContainerBackgroundColor).toBe(darkPalette.page);
  const grounds = nativeProps(/./).map(({ style }) => StyleSheet.flatten(style)?.backgroundColor);
  expect(grounds).not.toContain('rgb(242, 242, 242)');
  await tap('System');
  expect(setScheme).toHaveBeenLastCalledWith('unspecified');
});

test('Back has no glass behind it on iOS, and works on both', async () => {
  await launch({ url: '/steps' });
  const left = nativeProps(/HeaderSubview/).findLast(({ type }) => type === 'left');
  expect(Boolean(left.hidesSharedBackground)).toBe(Platform.OS === 'ios');
  await tap('Back');
  expect(screen).toHavePathname('/record');
});

test('a switch has a name, and "Logged at" and errors are announced', async () => {
  const said = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await launch();
  await tap('Just heard it');
  expect(said).toHaveBeenCalledWith('Logged at 23:30');
  await tap('Add details');
  expect(nativeProps(/Switch/)).toMatchObject([{ accessibilityLabel: 'Woke me up' }]);
  fireEvent.changeText(screen.getByLabelText('Memo'), 'x'.repeat(501));
  await settle();
  expect(said).toHaveBeenLastCalledWith('Use 500 characters or fewer.');
});

test('an expired "Only this time" shows no banner, and the next tap asks again', async () => {
  Object.assign(phone, { permission: 'denied', canAskAgain: true });
  await launch();
  expect(screen.queryByText(/microphone/i)).toBeNull();
  await tap('Start measuring');
  expect(isMicrophoneOn()).toBe(true);
});

test('a full disk gives a clear error and a line in the log, and leaves no part of a file', async () => {
  await launch({ url: '/settings' });
  const full = jest
    .spyOn(expoModules.FileSystem.FileSystemFileHandle.prototype, 'writeBytes')
    .mockImplementation(() => {
      throw new Error('No space left on device');
    });
  await tap('Save a backup');
  await tap('Share');
  full.mockRestore();
  see(/Check the free space/);
  expect([filesIn(), phone.shares]).toEqual([[], []]);
  expect(phone.log).toEqual([expect.stringContaining('No space left on device')]);
});

test('on iOS a picked file is handed over only once the picker has closed', async () => {
  jest.useFakeTimers();
  phone.picks = '{}';
  const onPicked = jest.fn();
  void files.pick().then(onPicked);
  await wait(400);
  expect(onPicked).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  await wait(400);
  expect(onPicked).toHaveBeenCalledTimes(1);
});

test('a quick action that comes while there are no screens acts once they are back, and once', async () => {
  const { repository, unmount } = await launch();
  unmount();
  await act(async () => expoModules.ExpoQuickActions.emit('onQuickAction', { id: 'heard' }));
  (await launch({ repository })).unmount();
  expect(await (await launch({ repository })).events()).toHaveLength(1);
});
