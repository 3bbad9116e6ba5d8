import type { z } from 'zod';
import type { Dispute } from './dispute';
import { detailsSchema, type EventDetails, type NoiseEvent, type Timing } from './event';
import { newRecord, revised } from './record';
import { timingOf, timingValuesSchema, toTimingValues } from './timingForm';
import { brokenTimingRule, timingBoundsOf } from './timingRules';

export type EventFields = Timing & EventDetails;

const formValuesSchema = detailsSchema.extend({ timing: timingValuesSchema });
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

export function toFormValues(event?: NoiseEvent): EventFormValues {
  return {
    type: event?.type ?? null,
    room: event?.room ?? null,
    memo: event?.memo ?? '',
    wokeMe: event?.wokeMe ?? false,
    timing: toTimingValues(event),
  };
}

/** A blank form that keeps the start and type of the event just added. */
export function formValuesAfter(added: NoiseEvent): EventFormValues {
  const blank = toFormValues();
  const timing = { ...toTimingValues(added), duration: blank.timing.duration };
  return { ...blank, type: added.type, timing };
}

/** The rules for a manual event, or for changes to the given one. */
export function eventFormSchema(
  dispute: Dispute,
  event?: NoiseEvent,
): z.ZodType<EventFields, EventFormValues> {
  return formValuesSchema.transform(({ timing: values, ...details }, context) => {
    const timing = timingOf(values, event);
    const message = Number.isNaN(timing.durationSec)
      ? 'notNumber'
      : brokenTimingRule(timing, timingBoundsOf(dispute), event);
    if (message) context.addIssue({ code: 'custom', path: ['timing'], message });
    return { ...details, ...timing };
  });
}
