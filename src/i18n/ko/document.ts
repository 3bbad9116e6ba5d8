import type { Translation } from '../catalogue';
import type { document as english } from '../en/document';

export const document: Translation<typeof english> = {};
