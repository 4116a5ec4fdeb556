// Line breaks are decided here once, for the screen and for both exports.

// What a reader sees as one character: a flag, or a letter or emoji with its
// accents, skin tone and joined partners.
const CHARACTER =
  /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:\u200d[^]|\p{M}|[\u{1f3fb}-\u{1f3ff}]|[\u{e0020}-\u{e007f}])*/gu;
// Chinese, Japanese and emoji have no spaces, and may break anywhere.
const UNSPACED =
  /^[\u2e80-\u9fff\uf900-\ufaff\uff00-\uffef\u{1f000}-\u{3ffff}]/u;
const ENDS_WORD = /^[ \u200b\-–—/]/;
const CLINGS_LEFT = /^[ ,.!?:;)\]、。，．！？：；）」』】ー…]/;
const CLINGS_RIGHT = /^[([（「『【]/;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

const charactersOf = (text) => text.match(CHARACTER) ?? [];

const mayBreak = (before, after) =>
  !CLINGS_LEFT.test(after) &&
  !CLINGS_RIGHT.test(before) &&
  (ENDS_WORD.test(before) || UNSPACED.test(before) || UNSPACED.test(after));

function wordsOf(paragraph) {
  const words = [];
  charactersOf(paragraph).forEach((character, index, all) => {
    if (index === 0 || mayBreak(all[index - 1], character)) words.push('');
    words[words.length - 1] += character;
  });
  return words;
}

/** Paragraphs of words, each of which runs the way that its first letter does. */
export const paragraphsOf = (text) =>
  text
    .normalize('NFC')
    .trimEnd()
    .replace(/\t/g, ' ')
    .split(/\r\n|[\n\v\f\r\u2028\u2029]/)
    .map((paragraph) => ({
      words: wordsOf(paragraph),
      rtl: RIGHT_TO_LEFT.test(paragraph.match(/\p{L}/u)?.[0] ?? ''),
    }));

/** Lines, as `{text, rtl}`, that `measure(text)` finds no wider than `width`. */
export function wrapText(paragraphs, width, measure) {
  const fits = (word, room) => measure(word.trimEnd()) <= room;
  return paragraphs.flatMap(({words, rtl}) => {
    const lines = [''];
    let used = 0;
    const pieces = words.flatMap((word) =>
      fits(word, width) ? word : charactersOf(word),
    );
    for (const piece of pieces) {
      if (used > 0 && piece.trim() && !fits(piece, width - used)) {
        lines.push('');
        used = 0;
      }
      lines[lines.length - 1] += piece;
      used += measure(piece);
    }
    return lines.map((line) => ({text: line.trimEnd(), rtl}));
  });
}
