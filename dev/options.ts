import { z } from 'zod';
import { MEMO_MIXES, type SampleOptions } from './sample/records';

const REMEMBERED = 'preview-options';

const optionsSchema = z.object({
  meter: z.enum(['scripted', 'microphone', 'denied']).default('scripted'),
  sample: z.coerce.number().int().min(0).max(200_000).optional(),
  seed: z.coerce.number().int().optional(),
  memos: z.enum(MEMO_MIXES).optional(),
});

interface PreviewOptions {
  meter: z.infer<typeof optionsSchema>['meter'];
  sample?: SampleOptions;
}

/** The address's options. The router drops them as it navigates, so the tab remembers them. */
export function readOptions(): PreviewOptions {
  const given = new URLSearchParams(location.search);
  if (location.pathname === '/' || given.has('meter') || given.has('sample')) {
    sessionStorage.setItem(REMEMBERED, location.search);
  }
  const query = new URLSearchParams(sessionStorage.getItem(REMEMBERED) ?? '');
  const result = optionsSchema.safeParse(Object.fromEntries(query));
  if (!result.success) {
    document.body.innerText = z.prettifyError(result.error);
    throw result.error;
  }
  const { meter, sample: count, ...mix } = result.data;
  const language = navigator.language.startsWith('ko') ? 'ko' : 'en';
  return { meter, sample: count === undefined ? undefined : { count, language, ...mix } };
}
