/** Undefined when the text is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

const encoder = new TextEncoder();

/** The size of the text in UTF-8. */
export const byteLength = (text: string): number => encoder.encode(text).length;
