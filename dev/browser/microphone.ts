import type { Microphone } from '@/device/pcm/pcmMeter';

const RAW_SOUND: MediaStreamConstraints = {
  audio: { autoGainControl: false, noiseSuppression: false, echoCancellation: false },
};

// A worklet sees every frame, where polling an analyser would leave gaps.
const TAP = `registerProcessor('tap', class extends AudioWorkletProcessor {
  samples = new Float32Array(2048);
  filled = 0;
  process([[frames]]) {
    if (!frames) return true;
    this.samples.set(frames, this.filled);
    this.filled = (this.filled + frames.length) % this.samples.length;
    if (this.filled === 0) this.port.postMessage(this.samples);
    return true;
  }
});`;

export const microphone: Microphone = {
  async access() {
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    return state === 'prompt' ? 'undetermined' : state;
  },

  async requestAccess() {
    if ((await microphone.access()) === 'granted') return 'granted';
    try {
      (await navigator.mediaDevices.getUserMedia(RAW_SOUND)).getTracks()[0].stop();
      return 'granted';
    } catch {
      return 'denied';
    }
  },

  async open(onBuffer) {
    const context = new AudioContext({ sampleRate: 48_000 });
    await context.audioWorklet.addModule(`data:text/javascript,${encodeURIComponent(TAP)}`);
    const tap = new AudioWorkletNode(context, 'tap', { numberOfOutputs: 0 });
    tap.port.onmessage = ({ data }: MessageEvent<Float32Array>) =>
      onBuffer({ samples: data, sampleRate: context.sampleRate, channels: 1 });
    const stream = await navigator.mediaDevices.getUserMedia(RAW_SOUND);
    context.createMediaStreamSource(stream).connect(tap);
    return () => {
      stream.getTracks()[0].stop();
      void context.close();
    };
  },
};
