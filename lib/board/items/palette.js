const CELL = {w: 56, h: 80};

export const paletteSize = (colors) => ({w: colors.length * CELL.w, h: CELL.h});

/** Local boxes, each with its `color`: a row, or a column when that makes them squarer. */
export function paletteCells({w, h, colors}) {
  const {length} = colors;
  return colors.map((color, index) =>
    h > w
      ? {x: 0, y: (index * h) / length, w, h: h / length, color}
      : {x: (index * w) / length, y: 0, w: w / length, h, color},
  );
}
