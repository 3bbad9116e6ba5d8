import { DIARY_LIMITS, REPORTER_LIMIT } from '@/domain/settings';
import { cleanText, textLength } from '@/domain/text';

/** The settings that say who a document is from. */
export const SENDER_LIMITS = { reporterLabel: REPORTER_LIMIT, ...DIARY_LIMITS } as const;
export type SenderField = keyof typeof SENDER_LIMITS;
export type Sender = Partial<Record<SenderField, string | null>>;

export const DIARY_FIELDS = ['diaryName', 'diaryContact', 'diaryAddress'] as const;

export const isTooLong = (field: SenderField, text: string): boolean =>
  textLength(text) > SENDER_LIMITS[field];

/** What a document may print of the texts, and the first field that is over its limit. */
export function readSender(
  texts: Sender,
  isDiary: boolean,
): { sender: Sender; tooLong?: SenderField } {
  const fields: SenderField[] = ['reporterLabel', ...(isDiary ? DIARY_FIELDS : [])];
  const sender: Sender = {};
  let tooLong: SenderField | undefined;
  for (const field of fields) {
    const text = texts[field] ?? '';
    if (isTooLong(field, text)) tooLong ??= field;
    else sender[field] = cleanText(text);
  }
  return { sender, tooLong };
}
