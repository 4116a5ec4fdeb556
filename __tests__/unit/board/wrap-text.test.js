import {paragraphsOf, wrapText} from '../../../lib/board/marks/wrap-text';

const lengthOf = (text) => [...new Intl.Segmenter().segment(text)].length;
const wrap = (text, width) => wrapText(paragraphsOf(text), width, lengthOf);

test.each([
  ['at spaces', 'cool shadows warm', 12, ['cool shadows', 'warm']],
  ['after a hyphen', 'three-quarter', 8, ['three-', 'quarter']],
  ['inside a word that fits no line', 'abcdefgh', 3, ['abc', 'def', 'gh']],
  ['as typed', 'a\r\n\r\n  b\n', 9, ['a', '', '  b']],
  ['in Chinese, but not before a stop', '参考图。手', 3, ['参考', '图。手']],
  ['around whole emoji', '👩🏽‍🎨🇫🇷❤️', 1, ['👩🏽‍🎨', '🇫🇷', '❤️']],
  ['around accented letters', 'E\u0301te\u0301', 1, ['É', 't', 'é']],
])('a note breaks %s', (_, text, width, lines) => {
  expect(wrap(text, width).map((line) => line.text)).toEqual(lines);
});

test('a paragraph runs the way that its first letter does', () => {
  const lines = wrap('3 שלום abc\nabc שלום', 6);
  expect(lines.map(({rtl}) => rtl)).toEqual([true, true, false, false]);
});
