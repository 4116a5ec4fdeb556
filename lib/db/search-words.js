// Text is cut into words here, not by FTS5: its tokenisers miss "hand" in
// leftHand, "0412" in IMG_20240412 and words inside Chinese or Japanese names.
import {stripAccents} from './names';

// Thai, Lao, kana, Hangul and Han: each character is a word.
const UNSPACED =
  '\\u0e00-\\u0eff\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af\\u{20000}-\\u{3ffff}';
const UNSPACED_CHARACTER = new RegExp(`[${UNSPACED}]`, 'gu');
const SYMBOL = /[^\p{L}\p{N}\s]/gu;
// Letters that Unicode does not take apart into a plain letter and an accent.
const PLAIN = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const MAX_JOINED_WORDS = 5;
const MAX_NUMBER_LENGTH = 20;

const chunksOf = (text) =>
  stripAccents(text)
    .replace(/[“”„]/g, '"')
    .replace(/[‘’ʼ]/g, "'")
    .split(/\s+/)
    .filter(Boolean);

const wordsOf = (chunk) =>
  chunk
    .replace(UNSPACED_CHARACTER, ' $& ')
    .replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')
    .replace(/(\p{Lu})(\p{Lu}\p{Ll})/gu, '$1 $2')
    .replace(/\p{N}+/gu, ' $& ')
    .toLowerCase()
    .replace(/[ßæœøłđıς]/g, (letter) => PLAIN[letter])
    .match(/[\p{L}\p{N}]+/gu) ?? [];

// FTS5 drops punctuation, so a symbol is indexed under a name of its own.
const symbolsOf = (chunk) =>
  (chunk.match(SYMBOL) ?? []).map(
    (symbol) => `§${symbol.codePointAt(0).toString(16)}`,
  );

const joinedWords = (words) =>
  words
    .slice(0, -1)
    .map((_, start) => words.slice(start, start + MAX_JOINED_WORDS).join(''));

const numberEndings = (words) =>
  words
    .filter((word) => /^\d+$/.test(word) && word.length <= MAX_NUMBER_LENGTH)
    .flatMap((digits) =>
      [...digits.slice(1)].map((_, at) => digits.slice(at + 1)),
    );

/** The two columns of the search index for a text. */
export function indexColumns(text) {
  const words = [];
  const variants = new Set();
  for (const chunk of chunksOf(text)) {
    const own = wordsOf(chunk);
    words.push(own.join(' '));
    for (const list of [
      joinedWords(own),
      numberEndings(own),
      symbolsOf(chunk),
    ]) {
      list.forEach((variant) => variants.add(variant));
    }
  }
  return {words: words.join(' '), variants: [...variants].join(' ')};
}

function chunkQuery(chunk) {
  const words = wordsOf(chunk);
  if (words.length === 0) {
    return symbolsOf(chunk)
      .map((symbol) => `"${symbol}"`)
      .join(' AND ');
  }
  const phrase = `"${words.join(' ')}"*`;
  // "leftHand" also finds lefthand, but "3/4" does not find 34.
  const joinable = words.length > 1 && !/\d\D+\d/.test(chunk);
  return joinable ? `(${phrase} OR "${words.join('')}"*)` : phrase;
}

/**
 * An FTS5 query that needs every typed word, or '' when nothing is typed.
 * Only letters and digits get inside the quotes, so typed text is never syntax.
 */
export const matchQuery = (typed) =>
  chunksOf(typed).map(chunkQuery).join(' AND ');
