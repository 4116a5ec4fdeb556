import {measureLine} from '../../platform/note-text';
import {createRecentCache} from '../../basics/recent-cache';
import {noteLayout} from '../items';
import {paragraphsOf, wrapText} from './wrap-text';

// Widths are taken at one size and scaled, so no zoom can move a line break.
const MEASURED_AT = 100;
const SHRINK = 0.9;
// From the middle of a line down to its baseline, in ems.
const BASELINE_DROP = 0.35;

const recallWidth = createRecentCache(5000);
const emsOf = (text) =>
  recallWidth(text, () => measureLine(text, MEASURED_AT) / MEASURED_AT);

// Items never change, so a note is laid out once however often it is painted.
const laidOut = new WeakMap();

function layOut(note) {
  const {box, fontSize, lineHeight, ink} = noteLayout(note);
  const spacing = lineHeight / fontSize;
  const paragraphs = paragraphsOf(note.text ?? '');
  let size = fontSize;
  let lines = wrapText(paragraphs, box.w / size, emsOf);
  // The layout's size is an estimate. This device's font has the last word.
  while (lines.length * size * spacing > box.h) {
    size *= SHRINK;
    lines = wrapText(paragraphs, box.w / size, emsOf);
  }
  return lines.flatMap(({text, rtl}, row) => {
    const width = text && emsOf(text) * size;
    if (!width) return [];
    const x = rtl ? box.x + box.w - width : box.x;
    const y = box.y + ((row + 0.5) * spacing + BASELINE_DROP) * size;
    return {text, rtl, x, y, width, size, color: ink};
  });
}

/** A note's lines, each with the left end of its baseline in the note's frame. */
export function noteLines(note) {
  if (!laidOut.has(note)) laidOut.set(note, layOut(note));
  return laidOut.get(note);
}
