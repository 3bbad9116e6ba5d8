/**
 * A translation of an English catalogue. English adds a `_one` key beside each counted phrase;
 * Korean needs none, and i18next falls back to the plain key with or without Intl.PluralRules.
 */
export type Translation<T> = {
  [K in keyof T as K extends `${string}_one` ? never : K]: T[K] extends string
    ? string
    : Translation<T[K]>;
};
