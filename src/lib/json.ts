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

function occurrences(text: string, char: string, limit: number): number {
  let count = 0;
  for (let at = text.indexOf(char); at >= 0 && count <= limit; at = text.indexOf(char, at + 1)) {
    count++;
  }
  return count;
}

/** Whether JSON has more objects and lists, or more commas, than that. It parses nothing. */
export function hasMoreThan(json: string, limits: { containers: number; commas: number }): boolean {
  let { containers, commas } = limits;
  // A quick count, which takes in those within strings, nearly always settles it.
  const opened = occurrences(json, '{', containers) + occurrences(json, '[', containers);
  if (opened <= containers && occurrences(json, ',', commas) <= commas) return false;

  let isInString = false;
  for (let at = 0; at < json.length && containers >= 0 && commas >= 0; at++) {
    const char = json[at];
    if (char === '"') isInString = !isInString;
    else if (char === '\\') at++;
    else if (isInString) continue;
    else if (char === ',') commas--;
    else if (char === '{' || char === '[') containers--;
  }
  return containers < 0 || commas < 0;
}
