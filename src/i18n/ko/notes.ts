import type { Translation } from '../catalogue';
import type * as en from '../en/notes';

export const notes: Translation<typeof en.notes> = { title: '메모 붙여넣기' };
