// OCR takes seconds over the grain of a photo, and finds only junk in it. This
// takes a moment: it looks for marks of one size that stand in a row on plain
// ground, and gives OCR those alone, as black on white.

const CELL = 8;
// A mark is this far from the mean of the cells around it.
const CONTRAST = 24;
const NEIGHBOURHOODS = [3, 16];
const HEIGHT = {min: 6, max: 400};
const MIN_ROW = 3;
// The ground around a row varies by at most this share of the row's contrast.
const MAX_GRAIN = 0.14;

/** The mean level within `reach` cells of each cell. */
function localMeans({width, height, levels}, reach) {
  const columns = Math.ceil(width / CELL);
  const rows = Math.ceil(height / CELL);
  const stride = columns + 1;
  const sums = new Float64Array(stride * (rows + 1));
  for (let row = 0; row < rows; row++) {
    let running = 0;
    for (let column = 0; column < columns; column++) {
      for (let i = 0; i < CELL; i++) {
        const x = Math.min(width - 1, column * CELL + ((i * 3) % CELL));
        running += levels[Math.min(height - 1, row * CELL + i) * width + x];
      }
      const at = (row + 1) * stride + column + 1;
      sums[at] = sums[at - stride] + running / CELL;
    }
  }
  return Array.from({length: rows}, (_, row) => {
    const top = Math.max(0, row - reach);
    const bottom = Math.min(rows, row + reach + 1);
    const between = (x) => sums[bottom * stride + x] - sums[top * stride + x];
    return Uint8Array.from({length: columns}, (__, column) => {
      const left = Math.max(0, column - reach);
      const right = Math.min(columns, column + reach + 1);
      return (between(right) - between(left)) / (right - left) / (bottom - top);
    });
  });
}

/** 1 where a pixel is darker than its surroundings, and -1 where lighter. */
function inkOf(picture, reach) {
  const {width, height, levels} = picture;
  const means = localMeans(picture, reach);
  const ink = new Int8Array(levels.length);
  for (let y = 1; y < height - 1; y++) {
    const row = means[Math.floor(y / CELL)];
    for (let x = 1, at = y * width + 1; x < width - 1; x++, at++) {
      const darker = row[(x / CELL) | 0] - levels[at];
      if (darker > CONTRAST) ink[at] = 1;
      else if (darker < -CONTRAST) ink[at] = -1;
    }
  }
  return ink;
}

/** The patches of ink that are shaped like a letter, or like a few that touch. */
function marksIn(ink, {width, levels}) {
  const unseen = ink.slice();
  const queue = new Int32Array(ink.length);
  const marks = [];
  let count;
  const visit = (at, sign) => {
    if (unseen[at] === sign) {
      unseen[at] = 0;
      queue[count++] = at;
    }
  };
  for (let start = 0; start < ink.length; start++) {
    const sign = unseen[start];
    if (sign) {
      count = 0;
      visit(start, sign);
      let [left, right, last, total] = [width, 0, start, 0];
      for (let next = 0; next < count; next++) {
        const at = queue[next];
        left = Math.min(left, at % width);
        right = Math.max(right, (at % width) + 1);
        last = Math.max(last, at);
        total += levels[at];
        visit(at - 1, sign);
        visit(at + 1, sign);
        visit(at - width, sign);
        visit(at + width, sign);
      }
      const top = Math.floor(start / width);
      const bottom = Math.floor(last / width) + 1;
      const tall = bottom - top;
      if (
        tall >= HEIGHT.min &&
        tall <= HEIGHT.max &&
        right - left < 8 * tall &&
        count > 0.15 * tall * (right - left)
      ) {
        marks.push({
          sign,
          left,
          right,
          top,
          bottom,
          tall,
          level: total / count,
        });
      }
    }
  }
  return marks;
}

function follows(mark, before) {
  const taller = Math.max(mark.tall, before.tall);
  const shorter = Math.min(mark.tall, before.tall);
  const shared =
    Math.min(mark.bottom, before.bottom) - Math.max(mark.top, before.top);
  return (
    mark.sign === before.sign &&
    taller < 2.1 * shorter &&
    shared > 0.6 * shorter &&
    mark.left - before.right < taller &&
    mark.right > before.right
  );
}

function rowsOf(marks) {
  const rows = [];
  let open = [];
  let sweptAt = 0;
  for (const mark of marks.sort((a, b) => a.left - b.left)) {
    if (mark.left > sweptAt + CELL) {
      sweptAt = mark.left;
      open = open.filter(({last}) => mark.left < last.right + 2.1 * last.tall);
    }
    const row = open.find(({last}) => follows(mark, last));
    if (row) {
      row.last = mark;
      row.marks.push(mark);
    } else {
      open.push({last: mark, marks: [mark]});
      rows.push(open[open.length - 1].marks);
    }
  }
  return rows;
}

const meanOf = (list, read) =>
  list.reduce((sum, item) => sum + read(item), 0) / list.length;

/** A row's box with room for dots and tails, and its ink and ground. Or null. */
function lineOf(row, ink, {width, height, levels}) {
  const tall = meanOf(row, (mark) => mark.tall);
  const margin = Math.ceil(tall / 3);
  const left = Math.max(0, row[0].left - margin);
  const right = Math.min(width, row[row.length - 1].right + margin);
  if (
    right - left < 2.5 * tall ||
    (row.length < MIN_ROW && right - left < 4 * tall)
  ) {
    return null;
  }
  const top = Math.max(0, Math.min(...row.map((mark) => mark.top)) - margin);
  const bottom = Math.min(
    height,
    Math.max(...row.map((mark) => mark.bottom)) + margin,
  );
  const [{sign}] = row;
  const shares = new Uint32Array(256);
  let count = 0;
  for (let y = top; y < bottom; y++) {
    for (let at = y * width + left; at < y * width + right; at++) {
      if (ink[at] !== sign) {
        shares[levels[at]] += 1;
        count += 1;
      }
    }
  }
  const levelAt = (share) => {
    let seen = 0;
    return shares.findIndex((pixels) => {
      seen += pixels;
      return seen >= share * count;
    });
  };
  const ground = levelAt(0.5);
  const level = meanOf(row, (mark) => mark.level);
  const contrast = Math.abs(ground - level);
  const grain = levelAt(0.7) - levelAt(0.3);
  const plain = contrast > 2 * CONTRAST && grain <= MAX_GRAIN * contrast;
  return plain ? {left, right, top, bottom, ground, level} : null;
}

/** The lines of a grey picture that may be lettering, on white. Null if none. */
export function findLettering(picture) {
  const {width, height, levels} = picture;
  const lines = NEIGHBOURHOODS.flatMap((reach) => {
    const ink = inkOf(picture, reach);
    return rowsOf(marksIn(ink, picture)).flatMap(
      (row) => lineOf(row, ink, picture) ?? [],
    );
  });
  if (lines.length === 0) return null;
  const page = new Uint8ClampedArray(levels.length).fill(255);
  for (const {left, right, top, bottom, ground, level} of lines) {
    const gain = 220 / (ground - level);
    for (let y = top; y < bottom; y++) {
      for (let at = y * width + left; at < y * width + right; at++) {
        page[at] = 255 - (ground - levels[at]) * gain;
      }
    }
  }
  return {width, height, levels: page};
}
