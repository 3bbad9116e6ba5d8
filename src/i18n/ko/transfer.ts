import type { Translation } from '../catalogue';
import type { transfer as english } from '../en/transfer';

export const transfer: Translation<typeof english> = {};
