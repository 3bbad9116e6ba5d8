import { escape } from 'html-escaper';

declare const checked: unique symbol;
/** Markup in which all text is escaped. Only this module makes it. */
export type Html = string & { [checked]: true };

export const text = (value: string): Html => escape(value) as Html;

export const join = (parts: readonly Html[], separator: '' | '\n' | '\t' = ''): Html =>
  parts.join(separator) as Html;

/** A template that takes no plain string, so the compiler refuses text that was not escaped. */
export function markup(
  literals: TemplateStringsArray,
  ...values: (Html | readonly Html[] | number)[]
): Html {
  let result = literals[0];
  values.forEach((value, index) => {
    result += (typeof value === 'object' ? join(value) : value) + literals[index + 1];
  });
  return result as Html;
}

export const NOTHING = markup``;
