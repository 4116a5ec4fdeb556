import {hasText, textAt, viewOf} from './bytes';

/** The brands of an ISO media file (AVIF, HEIC, MP4), the major one first. */
export function brandsOf(head) {
  if (!hasText(head, 'ftyp', 4)) {
    return [];
  }
  const end = Math.min(viewOf(head).getUint32(0), head.length);
  const brands = [textAt(head, 8, 4)];
  for (let at = 16; at + 4 <= end; at += 4) {
    brands.push(textAt(head, at, 4));
  }
  return brands;
}

/** The boxes in a range, as `{type, start, end}` of each one's contents. */
export function boxesIn(bytes, from = 0, to = bytes.length) {
  const view = viewOf(bytes);
  const boxes = [];
  for (let at = from; at + 8 <= Math.min(to, bytes.length);) {
    const length = view.getUint32(at);
    const long = length === 1;
    const start = at + (long ? 16 : 8);
    const end = long
      ? at + Number(view.getBigUint64(at + 8))
      : at + (length || to - at);
    boxes.push({type: textAt(bytes, at + 4, 4), start, end});
    at = Math.max(start, end);
  }
  return boxes;
}

export const ofType = (boxes, wanted) =>
  boxes.filter(({type}) => type === wanted);

/** The boxes within those of a type, after `skip` bytes of its own fields. */
export const boxesInside = (bytes, boxes, type, skip = 0) =>
  ofType(boxes, type).flatMap(({start, end}) =>
    boxesIn(bytes, start + skip, end),
  );
