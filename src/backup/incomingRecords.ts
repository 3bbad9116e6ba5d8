import { z } from 'zod';
import { disputeSchema } from '@/domain/dispute';
import { eventSchema } from '@/domain/event';
import { hasRealYear, type StoredRecord } from '@/domain/record';
import { stepSchema } from '@/domain/step';

/** A dispute's id is part of file names, in which any other character takes five. */
const FILE_SAFE_ID = /^(?:[\w-]+|[^]{1,40})$/;

const unrealYear = (field: string): { path: string[]; error: string } => ({
  path: [field],
  error: 'unrealYear',
});

/** A change in the year 9999 would win every merge. Such a record counts as never changed. */
const withRealUpdate = <T extends StoredRecord>(record: T): T =>
  hasRealYear(record.updatedAt) ? record : { ...record, updatedAt: record.createdAt };

const withRealDates = <Field extends string, T extends StoredRecord & Record<Field, string>>(
  schema: z.ZodType<T>,
  field: Field,
): z.ZodType<T> =>
  schema
    .refine((record) => hasRealYear(record[field]), unrealYear(field))
    .refine((record) => hasRealYear(record.createdAt), unrealYear('createdAt'))
    .overwrite(withRealUpdate);

/** The store's rules, and those that only a record from outside the app can break. */
export const incomingSchemas = {
  disputes: withRealDates(disputeSchema, 'startDate').refine(({ id }) => FILE_SAFE_ID.test(id), {
    path: ['id'],
  }),
  events: z.compile(
    withRealDates(eventSchema, 'startedAt').refine(
      ({ peakDb, avgDb }) => peakDb === null || avgDb === null || avgDb <= peakDb,
      { path: ['avgDb'], error: 'averageAbovePeak' },
    ),
  ),
  steps: withRealDates(stepSchema, 'date'),
};
