import {NOTE_INK, NOTE_PAPERS} from '../../ui/theme';

export const NOTE_SIDE = 200;

const PADDING_SHARE = 0.07;
const LARGEST_FONT_SHARE = 0.11;
const LINE_HEIGHT = 1.3;
const SHRINK = 0.9;
const WIDE_FROM = 0x1100;

// Generous widths in ems, since the font is the device's.
const emsOf = (word) =>
  [...word].reduce((ems, letter) => {
    if (letter.codePointAt(0) >= WIDE_FROM) return ems + 1.15;
    return ems + (letter === letter.toLowerCase() ? 0.58 : 0.74);
  }, 0);

function countLines(words, lineEms) {
  let lines = 1;
  let used = 0;
  for (const ems of words) {
    if (used > 0 && used + ems > lineEms) [lines, used] = [lines + 1, 0];
    const breaks = Math.max(0, Math.ceil(ems / lineEms) - 1);
    lines += breaks;
    used += ems - breaks * lineEms + 0.3;
  }
  return lines;
}

/** A note's local text `box`, and type that is small enough for the text to fit it. */
export function noteLayout({w, h, text = '', colors = NOTE_PAPERS}) {
  const side = Math.max(1, Math.min(w, h));
  const padding = side * PADDING_SHARE;
  const box = {
    x: padding,
    y: padding,
    w: Math.max(side, w) - 2 * padding,
    h: Math.max(side, h) - 2 * padding,
  };
  const paragraphs = text.split('\n').map((line) => line.split(' ').map(emsOf));
  const heightAt = (size) =>
    paragraphs.reduce((n, words) => n + countLines(words, box.w / size), 0) *
    size *
    LINE_HEIGHT;
  let fontSize = side * LARGEST_FONT_SHARE;
  while (heightAt(fontSize) > box.h) fontSize *= SHRINK;
  return {
    box,
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT,
    paper: colors[0],
    ink: NOTE_INK,
  };
}
