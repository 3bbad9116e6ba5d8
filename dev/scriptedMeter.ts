import type { Meter, MicrophoneAccess } from '@/device/meter';
import { BLOCK_MS } from '@/device/pcm/levels';

const hush = (samples: number): number[] =>
  Array.from({ length: samples }, (_, index) => -64 + 1.5 * Math.sin(index * 1.7));
const thud = (peak: number): number[] => [peak, peak - 5, peak - 12, peak - 19];

/** Someone crosses the floor above and drops something; later one thud. Each time, quiet follows. */
const SCRIPT = [
  hush(4),
  thud(-41),
  hush(2),
  thud(-38),
  hush(2),
  thud(-40),
  hush(14),
  thud(-31),
  thud(-42),
  hush(160),
  thud(-35),
  hush(170),
].flat();

export function createScriptedMeter(access: MicrophoneAccess): Meter {
  let timer: ReturnType<typeof setInterval> | undefined;
  return {
    access: async () => access,
    requestAccess: async () => access,
    start: async ({ onSample }) => {
      let index = 0;
      clearInterval(timer);
      timer = setInterval(() => onSample(SCRIPT[index++ % SCRIPT.length]), BLOCK_MS);
    },
    stop: () => clearInterval(timer),
    noteTouch: () => undefined,
  };
}
