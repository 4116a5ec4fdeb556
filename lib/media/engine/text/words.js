import {MAX_TEXT} from '../../limits';

// Out of 100. OCR is often sure of a short word that is only a few twigs.
const confidenceNeeded = (letters) => (letters < 4 ? 85 : 60);

/** What OCR read, without the junk that it sees in pictures. */
export function trustedWords(words) {
  const trusted = words
    .map((word) => ({
      ...word,
      letters: word.text.match(/[\p{L}\p{N}]/gu)?.length ?? 0,
    }))
    .filter(
      ({letters, confidence}) =>
        letters > 1 && confidence >= confidenceNeeded(letters),
    );
  return trusted.some(({letters}) => letters > 2)
    ? trusted.map(({text}) => text).join(' ')
    : '';
}

/**
 * Collects each word of a file once. Search needs no more, since it asks for
 * words and not for their order, and a whole book would slow every save.
 */
export function createWordList() {
  const words = new Set();
  let length = 0;
  return {
    add(text) {
      const found = text
        // Search finds a hyphenated word joined too.
        .replace(/(\p{L})[-\u00ad\u2010] *\n\s*/gu, '$1-')
        .split(/[\s\p{Cc}]+/u)
        .map((word) => word.replace(/^[("“‘]{1,3}|[)"”’.,;:!?]{1,3}$/g, ''));
      for (const word of found) {
        if (word && !words.has(word) && length < MAX_TEXT.characters) {
          const kept = word.slice(0, MAX_TEXT.characters - length);
          words.add(kept);
          length += kept.length + 1;
        }
      }
    },
    isFull: () => length >= MAX_TEXT.characters,
    text: () => [...words].join(' '),
  };
}
