import { Directory, Paths } from 'expo-file-system';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Modal, Platform } from 'react-native';
import { Providers } from '@/components/shell/Providers';
import * as adapters from '@/device/phone';
import { resetStores } from '@/stores/resetStores';
import { aDispute, DISPUTE_ID } from '../../support/builders';
import { memoryRepository } from '../../support/memoryRepository';
import { tone } from '../../support/sound';
import { expoModules, phone } from './natives';

export const SET_UP = {
  disclaimerAcceptedAt: '2026-03-01T09:00:00+09:00',
  activeDisputeId: DISPUTE_ID,
};

export const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Lets the reads, writes and renders that follow an action finish. */
export async function settle() {
  for (let turn = 0; turn < 8; turn++) await wait(1);
}

/** The whole app on the phone's real adapters. */
export async function launch({
  events = [],
  repository = memoryRepository({ disputes: [aDispute()], events, settings: SET_UP }),
  link = '/',
  url = '',
} = {}) {
  jest.useFakeTimers({ now: new Date(2026, 2, 18, 23, 30) });
  resetStores();
  const services = { ...adapters, repository };
  const view = renderRouter('app', {
    initialUrl: link,
    wrapper: ({ children }) => <Providers services={services}>{children}</Providers>,
  });
  await settle();
  if (url) await act(async () => router.navigate(url));
  await settle();
  return {
    ...view,
    repository,
    events: async () => (await repository.listEvents(DISPUTE_ID)).events,
  };
}

/** Only a tap with a place on the screen can be half of a double tap. */
export async function tap(name, pageY?) {
  fireEvent.press(screen.getAllByLabelText(name).at(-1), { nativeEvent: { pageY } });
  await settle();
  // iOS reports when a modal has faded out; Jest's mock of it does not.
  for (const { props } of screen.UNSAFE_queryAllByType(Modal)) {
    if (Platform.OS === 'ios' && !props.visible) props.onDismiss?.();
  }
  await settle();
}

export async function quickAction(id) {
  await act(async () => expoModules.ExpoQuickActions.emit('onQuickAction', { id }));
  await settle();
}

/** Sends the microphone a buffer every 100 ms. A level of null is digital silence. */
export async function hear(dbfs, ms) {
  const { buffer: data } = dbfs === null ? new Float32Array(4800) : tone(dbfs, 100, 48_000, 0.0004);
  await act(async () => {
    for (let left = ms; left > 0; left -= 100) {
      await jest.advanceTimersByTimeAsync(100);
      for (const stream of phone.streams.filter(({ isStreaming }) => isStreaming)) {
        stream.emit('audioStreamBuffer', { data, sampleRate: 48_000, channels: 1, timestamp: 0 });
      }
    }
  });
}

export const filesIn = (folder = Paths.cache) =>
  folder
    .list()
    .flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : decodeURI(entry.name)));

export const see = (text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
