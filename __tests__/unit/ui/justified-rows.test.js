import {justifiedRows} from '../../../lib/ui/grid/justified-rows';
import {seededRandom} from '../../support/seeded-random';

const GAP = 8;

test('every picture gets one tile, and every row but the last fills the width', () => {
  const random = seededRandom(7);
  for (let round = 0; round < 200; round++) {
    const width = 280 + random() * 1500;
    const aspects = Array.from(
      {length: 1 + random() * 60},
      () => 2 ** (random() * 8 - 4),
    );
    const rows = justifiedRows(aspects, {
      width,
      rowHeight: 80 + random() * 180,
      gap: GAP,
    });

    expect(
      rows.flatMap(({start, widths}) => widths.map((_, at) => start + at)),
    ).toEqual(aspects.map((_, index) => index));
    const spare = rows.map(({widths}) =>
      widths.reduce((left, tile) => left - tile - GAP, width + GAP),
    );
    expect(Math.min(...spare)).toBeGreaterThan(-0.001);
    expect(
      spare.slice(0, -1).filter((left, row) => left > rows[row].widths.length),
    ).toEqual([]);
  }
});

test('tiles keep the shape of their pictures, and a short last row is not blown up', () => {
  expect(
    justifiedRows([2, 1, 1, 1], {width: 416, rowHeight: 110, gap: GAP}),
  ).toEqual([
    {start: 0, height: 100, widths: [200, 100, 100]},
    {start: 3, height: 110, widths: [110]},
  ]);
});
