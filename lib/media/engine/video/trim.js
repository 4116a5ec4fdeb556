// Phones and QuickTime trim a clip by its edit list, and keep the frames.
// mediabunny applies the start of that list, but not its end.
import {boxesIn} from '../formats/boxes';
import {viewOf} from '../formats/bytes';

/** From a `moov` box: the second at which a track's edits end, or Infinity. */
export function trimmedEndOf(bytes, trackId) {
  const view = viewOf(bytes);
  const child = (parent, wanted) =>
    parent &&
    boxesIn(bytes, parent.start, parent.end).find(({type}) => type === wanted);
  const isLong = ({start}) => bytes[start] === 1;
  // Both headers have their first field of interest after two dates.
  const afterDates = (box) =>
    view.getUint32(box.start + (isLong(box) ? 20 : 12));

  const track = boxesIn(bytes).find(
    (box) => box.type === 'trak' && afterDates(child(box, 'tkhd')) === trackId,
  );
  const edits = child(child(track, 'edts'), 'elst');
  // A fragmented file's list was written before its length was known.
  if (!edits || child({}, 'mvex')) {
    return Infinity;
  }
  let ticks = 0;
  for (let i = 0; i < view.getUint32(edits.start + 4); i++) {
    ticks += isLong(edits)
      ? Number(view.getBigUint64(edits.start + 8 + 20 * i))
      : view.getUint32(edits.start + 8 + 12 * i);
  }
  return ticks / afterDates(child({}, 'mvhd')) || Infinity;
}
