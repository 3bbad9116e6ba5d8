import { logError } from '@/lib/logError';
import type { Meter, MeterListener } from '../meter';
import { BLOCK_MS, createLevelReader, type PcmBuffer } from './levels';

/** A source of raw sound. The phone's and the browser's both feed the same meter. */
export interface Microphone extends Pick<Meter, 'access' | 'requestAccess'> {
  /** Opens a fresh stream, and resolves to the way to close it. */
  open(onBuffer: (buffer: PcmBuffer) => void): Promise<() => void>;
}

/** Blocks left out after a touch, and at the start, where the tap and its buzz still ring. */
const BLOCKS_AFTER_TOUCH = 3;
/** Blocks held back, since a touch is heard before the app learns of it. */
const BLOCKS_BEFORE_TOUCH = 2;

// The watchdog counts checks, not time: buffers queued behind a busy thread are no interruption.
const CHECK_MS = 250;
const CHECKS_TO_OPEN = 20;
const CHECKS_BETWEEN_BUFFERS = 6;

type Session = Pick<Meter, 'stop' | 'noteTouch'> & { opened: Promise<void> };

function listen(microphone: Microphone, listener: MeterListener): Session {
  let isLive = true;
  let close: (() => void) | undefined;
  let held: (number | null)[] = [];
  let toSkip = BLOCKS_AFTER_TOUCH;
  let checksLeft = CHECKS_TO_OPEN;
  let heardAt = performance.now();

  const read = createLevelReader((level) => {
    if (toSkip > 0) toSkip--;
    else held.push(level);
    const released = held.length > BLOCKS_BEFORE_TOUCH ? held.shift() : null;
    if (typeof released === 'number') listener.onSample(released, held.length * BLOCK_MS);
  });

  // The stream reports no interruption and no read error: its buffers just stop.
  const watchdog = setInterval(() => {
    if (--checksLeft > 0) return;
    stop();
    listener.onError(performance.now() - heardAt - BLOCK_MS);
  }, CHECK_MS);

  function stop(): void {
    isLive = false;
    clearInterval(watchdog);
    const release = close;
    close = undefined;
    try {
      release?.();
    } catch (error) {
      // A stream that died by itself may refuse to stop, and its event must still be saved.
      logError('Closing the microphone', error);
    }
  }

  async function open(): Promise<void> {
    try {
      close = await microphone.open((buffer) => {
        if (!isLive) return;
        checksLeft = CHECKS_BETWEEN_BUFFERS;
        heardAt = performance.now();
        read(buffer);
      });
    } finally {
      // A stream ignores a stop that comes before it has opened.
      if (!isLive || !close) stop();
    }
  }

  return {
    opened: open(),
    stop,
    noteTouch: () => {
      held = [];
      toSkip = BLOCKS_AFTER_TOUCH;
    },
  };
}

export function createPcmMeter(microphone: Microphone): Meter {
  let session: Session | undefined;
  return {
    access: () => microphone.access(),
    requestAccess: () => microphone.requestAccess(),
    start: (listener) => {
      session?.stop();
      session = listen(microphone, listener);
      return session.opened;
    },
    stop: () => session?.stop(),
    noteTouch: () => session?.noteTouch(),
  };
}
