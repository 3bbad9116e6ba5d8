import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import type { Microphone } from '../pcm/pcmMeter';

/** expo-audio's stream, never its recorder: the recorder always writes a file. */
export const microphone: Microphone = {
  async access() {
    const { status, canAskAgain } = await getRecordingPermissionsAsync();
    return status === 'denied' && canAskAgain ? 'askable' : status;
  },
  async requestAccess() {
    // Android pauses the app for every request, even one that is already granted.
    const access = await microphone.access();
    return access === 'granted' ? access : (await requestRecordingPermissionsAsync()).status;
  },

  async open(onBuffer) {
    // eslint-disable-next-line import/namespace -- the rule reads the package's web build
    const stream = new AudioModule.AudioStream({
      sampleRate: 48_000,
      channels: 1,
      encoding: 'float32',
    });
    // Android may fall back to another rate, so it is read off each buffer.
    const subscription = stream.addListener('audioStreamBuffer', ({ data, sampleRate, channels }) =>
      onBuffer({ samples: new Float32Array(data), sampleRate, channels }),
    );
    const close = (): void => {
      subscription.remove();
      try {
        stream.stop();
      } finally {
        stream.release();
      }
    };
    try {
      await stream.start();
    } catch (error) {
      close();
      throw error;
    }
    return close;
  },
};
