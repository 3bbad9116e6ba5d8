// Upper bounds, in em, for the system fonts that a phone may print with.
const ASCII_WIDTHS = Array.from({ length: 128 }, (_, code) => {
  const character = String.fromCharCode(code);
  if (/[WMm@%]/.test(character)) return 1.05;
  if (/[ !'(),./:;I[\]fijlt|]/.test(character)) return 0.4;
  return /[A-Zw#&+<=>^~]/.test(character) ? 0.85 : 0.66;
});
const VERY_WIDE = /[\u2e3a\u2e3b\ua9c1-\ua9c5\ufdfa-\ufdfd\u{12000}-\u{1254f}]/u;
const SPACE = 32;

/** A character with all that is drawn as part of it: accents, skin tones, joined emoji, a flag. */
const CLUSTER =
  /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:\p{M}|[\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d[^]){0,6}/uy;

function wrapParagraph(paragraph: string, widthEm: number, lines: string[]): void {
  let lineStart = 0;
  let lineWidth = 0;
  let wordStart = 0;
  let wordWidth = 0;

  for (let index = 0, length = 1; index < paragraph.length; index += length) {
    const code = paragraph.charCodeAt(index);
    let width = 1.02;
    length = 1;
    if (code < 128) {
      width = ASCII_WIDTHS[code];
    } else if (!(code >= 0xac00 && code <= 0xd7a3) && !(code >= 0x4e00 && code <= 0x9fff)) {
      CLUSTER.lastIndex = index;
      const cluster = CLUSTER.exec(paragraph)?.[0] ?? paragraph[index];
      length = cluster.length;
      // A font that lacks the joined form draws every part.
      width = VERY_WIDE.test(cluster) ? 11 : 1.5 * Array.from(cluster).length;
    }

    // A space may hang past the edge, where it draws nothing.
    while (code !== SPACE && lineWidth + width > widthEm && index > lineStart) {
      if (wordStart <= lineStart) {
        wordStart = index;
        wordWidth = 0;
      }
      lines.push(paragraph.slice(lineStart, wordStart).trimEnd());
      lineStart = wordStart;
      lineWidth = wordWidth;
    }
    lineWidth += width;
    wordWidth += width;
    if (code === SPACE) {
      wordStart = index + 1;
      wordWidth = 0;
    }
  }
  lines.push(paragraph.slice(lineStart).trimEnd());
}

/** Breaks text into lines that fit in any engine, so that page heights are known beforehand. */
export function breakLines(text: string, widthEm: number): string[] {
  const lines: string[] = [];
  for (const paragraph of text.split(/[\n\u2028\u2029]/)) {
    wrapParagraph(paragraph.replace(/\p{Cc}/gu, ' '), widthEm, lines);
  }
  return lines;
}
