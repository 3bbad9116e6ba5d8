import { z } from 'zod';
import type { Dispute } from './dispute';
import {
  detailsSchema,
  maxDurationOf,
  type EventDetails,
  type NoiseEvent,
  type Timing,
} from './event';
import {
  atWallClock,
  clockOf,
  dateKeySchema,
  dateOf,
  instantOf,
  shiftDate,
  timestampNow,
  withWallClock,
  type DateKey,
} from './localTime';
import { newRecord, revised } from './record';
import { readTypedNumber } from './text';

const DAYS_BEFORE_START = 365;
const SECONDS_IN = { hours: 3600, minutes: 60, seconds: 1 } as const;
export const DURATION_UNITS = ['hours', 'minutes', 'seconds'] as const;

export type EventFields = Timing & EventDetails;

const formValuesSchema = detailsSchema.extend({
  date: dateKeySchema,
  clock: z.string(),
  duration: z.record(z.enum(DURATION_UNITS), z.string()),
});
export type EventFormValues = z.input<typeof formValuesSchema>;

export function newEvent(
  id: string,
  fields: Timing & Pick<NoiseEvent, 'disputeId' | 'source'> & Partial<NoiseEvent>,
): NoiseEvent {
  const blank = { peakDb: null, avgDb: null, type: null, memo: null, edited: false };
  return { ...newRecord(id), ...blank, ...fields };
}

/** Only a changed start or duration marks an event as edited, and the first of each is kept. */
export function editedEvent(event: NoiseEvent, fields: EventFields): NoiseEvent {
  const { startedAt, durationSec } = event;
  if (fields.startedAt === startedAt && fields.durationSec === durationSec) {
    return revised(event, fields);
  }
  const original = event.edited ? event.original : { startedAt, durationSec };
  return revised(event, { ...fields, edited: true, original });
}

export const earliestDateOf = ({ startDate }: Dispute): DateKey =>
  shiftDate(startDate, -DAYS_BEFORE_START);

/** What the form starts with: the event, or a minute of noise just now. */
export function toFormValues(event?: NoiseEvent): EventFormValues {
  const { startedAt = timestampNow(), durationSec = 60 } = event ?? {};
  return {
    type: event?.type ?? null,
    memo: event?.memo ?? '',
    wokeMe: event?.wokeMe ?? false,
    date: dateOf(startedAt),
    clock: clockOf(startedAt),
    duration: {
      hours: String(Math.floor(durationSec / 3600)),
      minutes: String(Math.floor(durationSec / 60) % 60),
      seconds: String(durationSec % 60),
    },
  };
}

/** NaN unless each part is blank or a number from zero up. */
function typedSeconds(duration: EventFormValues['duration']): number {
  const parts = DURATION_UNITS.map((unit) => {
    const amount = readTypedNumber(duration[unit].trim() || '0');
    return amount < 0 ? NaN : amount * SECONDS_IN[unit];
  });
  return Math.round(parts.reduce((sum, part) => sum + part));
}

/** The rules for a manual event, or for changes to the given one. */
export function eventFormSchema(
  dispute: Dispute,
  event?: NoiseEvent,
): z.ZodType<EventFields, EventFormValues> {
  return formValuesSchema.transform(({ date, clock, duration, ...details }, context) => {
    const refuse = (field: keyof EventFormValues, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });

    const startedAt = event
      ? withWallClock(event.startedAt, date, clock)
      : atWallClock(date, clock);
    // An unchanged start stays valid, even if the dispute's start date has moved since.
    if (startedAt !== event?.startedAt) {
      if (instantOf(startedAt) > Date.now()) refuse('date', 'future');
      if (date < earliestDateOf(dispute)) refuse('date', 'tooEarly');
    }

    const durationSec = typedSeconds(duration);
    if (Number.isNaN(durationSec)) refuse('duration', 'notNumber');
    if (durationSec < 1 || durationSec > maxDurationOf(event?.source ?? 'manual')) {
      refuse('duration', 'durationRange');
    }
    return { ...details, startedAt, durationSec };
  });
}
