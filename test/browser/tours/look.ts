/** Pictures and checks the screen, after scrolling to the given text if there is one. */
export type Look = (name: string, scrollTo?: string) => Promise<void>;
