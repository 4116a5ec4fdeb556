const assert = require('node:assert/strict');

const sharp = require('sharp');

const {eventually, launchApp, TABLET} = require('../support/app');
const {seriousViolations} = require('../support/axe');
const {boardOf, middle, stripedPicture} = require('../support/board');
const {
  describeWithPoppler,
  exportAs,
  openBoard,
  patchOf,
  poppler,
  storeBoards,
  worstDifference,
} = require('../support/board-export');

const MARGIN = 24;
const GREEN = [40, 160, 60];
const box = (x, y, w, h) => ({x, y, w, h});
const ink = (strokeColor) => ({strokeColor, strokeWidth: 4});
const note = (text) => ({type: 'note', text, colors: ['#fff3a3']});
const shape = (name) => ({type: 'shape', shape: name, ...ink('#247ba0')});
const swatch = {type: 'palette', colors: ['#28a03c']};
const TEXT = 'Été 参考 🎨\nKeep the shadows cool, the office lights warm';

const NEAR = box(0, 0, 720, 480);
const NOTE = box(440, 0, 200, 200);
const FAR = box(2900, 400, 100, 80);
const STUDY = [
  {type: 'reference', file: 'photo.jpg', ...box(0, 0, 280, 210)},
  {id: 'note', ...note(TEXT), ...NOTE},
  {
    ...{type: 'connector', fromId: 'Study-0', toId: 'note', ...ink('#ff00ff')},
    ...{...box(286, 100, 148, 0), points: [0, 0, 1, 0]},
  },
  {
    type: 'reference',
    file: 'photo.jpg',
    ...box(20, 260, 120, 90),
    rotation: 30,
  },
  {type: 'reference', refId: 'deleted', ...box(180, 250, 100, 100)},
  {...note('שלום עולם'), ...box(570, 250, 120, 120), rotation: -15},
  {type: 'palette', colors: ['#ff1654', '#70c1b3'], ...box(0, 410, 112, 60)},
  {...shape('rectangle'), ...box(320, 260, 80, 60), rotation: 20},
  {...shape('ellipse'), ...box(430, 250, 100, 70)},
  {...shape('arrow'), ...box(150, 400, 100, 60), points: [0, 1, 1, 0]},
  {...shape('line'), ...box(280, 400, 60, 60), points: [0, 0, 1, 1]},
  {
    ...{type: 'stroke', ...ink('#222222'), ...box(380, 380, 140, 90)},
    points: [0, 1, 0.3, 0, 0.6, 1, 1, 0.2],
  },
  {
    type: 'stroke',
    ...ink('#222222'),
    strokeWidth: 14,
    ...box(560, 440, 0, 0),
    points: [0, 0],
  },
  {...swatch, ...FAR},
];
const BOARDS = [
  {name: 'Study', viewport: {x: 360, y: 240, zoom: 1}, items: STUDY},
  {
    name: 'Vast',
    items: [
      {...swatch, ...box(0, 0, 400, 400)},
      {...swatch, ...box(99600, 0, 400, 400)},
    ],
  },
  {
    name: 'Detail',
    items: [{type: 'reference', file: 'stripes.png', ...box(0, 0, 1200, 40)}],
  },
  {name: 'Blank', items: []},
  {
    name: 'Close',
    viewport: {x: 50, y: 30, zoom: 8},
    items: [{...note('HH参考'), ...box(0, 0, 200, 200)}],
  },
].map((board) => ({viewport: {x: 0, y: 0, zoom: 0.5}, ...board}));

const inExport = (part) => ({...part, x: part.x + MARGIN, y: part.y + MARGIN});

async function pixelAt(bytes, left, top) {
  const pixel = sharp(bytes).extract({left, top, width: 1, height: 1});
  return [...(await pixel.removeAlpha().raw().toBuffer())];
}

/** Red, with a blue top left quarter and a place in its metadata. */
async function photo() {
  const svg = `<svg width="1200" height="900"><path d="M0 0H1200V900H0" fill="#c82828"/><path d="M0 0H600V450H0" fill="#283cc8"/></svg>`;
  const buffer = await sharp(Buffer.from(svg))
    .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1'}})
    .jpeg()
    .toBuffer();
  return {name: 'photo.jpg', mimeType: 'image/jpeg', buffer};
}

let app;
beforeAll(async () => {
  app = await launchApp(TABLET);
  await app.importFiles([await photo(), await stripedPicture(2400, 80)]);
  await storeBoards(app, BOARDS);
});
afterAll(() => app.close());
afterEach(() => assert.deepEqual(app.problems, []));

/** Holds a picture of the Study board at `scale` against the open canvas. */
async function expectCanvasMatches(bytes, scale, tolerance) {
  const {x, y, w, h} = await boardOf(app).area();
  // The middle of the canvas can lie between two pixels.
  const places = [Math.floor, Math.ceil].map((round) => ({
    ...NEAR,
    x: round(x + (w - NEAR.w) / 2),
    y: round(y + (h - NEAR.h) / 2),
  }));
  const exported = await patchOf(bytes, inExport(NEAR), scale);
  await eventually(async () => {
    const shot = await app.page.screenshot();
    const shown = await Promise.all(places.map((at) => patchOf(shot, at)));
    const differences = shown.map((patch) => worstDifference(patch, exported));
    expect(Math.min(...differences)).toBeLessThan(tolerance);
  });
  const far = [FAR.x + 50 + MARGIN, FAR.y + 40 + MARGIN].map((n) => n * scale);
  expect(await pixelAt(bytes, ...far)).toEqual(GREEN);
}

test.each([
  ['PNG 1×', 1, 'Study.png'],
  ['PNG 2×', 2, 'Study@2x.png'],
])(
  '%s matches the canvas, and has what is off screen',
  async (format, scale, file) => {
    await openBoard(app, 'Study');
    const {name, bytes} = await exportAs(app, format);
    await app.page.getByText('1 reference is missing or unreadable').waitFor();
    await app.button('Done').click();

    const {width, height, exif} = await sharp(bytes).metadata();
    expect([name, width, height]).toEqual([file, 3048 * scale, 528 * scale]);
    expect(exif).toBeUndefined();
    await expectCanvasMatches(bytes, scale, 25);
  },
);

describeWithPoppler('the PDF', () => {
  let pdf;
  beforeAll(async () => {
    await openBoard(app, 'Study');
    pdf = (await exportAs(app, 'PDF')).bytes;
    await app.button('Done').click();
  });

  test('is one page with the image, the text and a vector connector', () => {
    const info = `${poppler(pdf, 'pdfinfo', '-')}`;
    expect(info).toMatch(/Pages: +1\n/);
    expect(info).toMatch(/Page size: +3048 x 528 pts/);
    expect(`${poppler(pdf, 'pdfimages', '-list', '-')}`).toMatch(
      /image +840 +630 .* jpeg/,
    );
    expect(pdf.includes('Exif')).toBe(false);
    expect(`${poppler(pdf, 'pdftotext', '-', '-')}`.replace(/\s+/g, ' ')).toBe(
      'Été Keep the shadows cool, the office lights warm ',
    );
    const svg = `${poppler(pdf, 'pdftocairo', '-svg', '-', '-')}`;
    const [connector] = svg.match(/<path .*rgb\(100%, ?0%, ?100%\).*/) ?? [];
    expect(connector).toContain('d="M 0 0 L 148 0 ');
  });

  test('matches the canvas, and has what is off screen', async () => {
    const page = poppler(pdf, 'pdftoppm', '-png', '-r', '216', '-');
    await expectCanvasMatches(page, 3, 70);
  });
});

describeWithPoppler('a board made by hand', () => {
  test('exports its image, note and connector as a PDF', async () => {
    const board = boardOf(app);
    await app.page.goto(app.origin);
    await board.create();
    await board.tray().getByRole('button', {name: 'photo.jpg'}).click();
    await eventually(async () =>
      expect(await board.find('red')).not.toBeNull(),
    );
    await app.button('Note').click();
    const field = app.page.getByRole('textbox', {name: 'Note text'});
    await field.fill('Été 参考 🎨');
    const {x, y, width: w, height: h} = await field.boundingBox();
    await app.button('Done').click();
    await app.button('Connector').click();
    const from = middle(await board.find('red'));
    await board.drag('mouse', [from, middle({x, y, w, h})]);
    await app.page.getByLabel('Board canvas, 3 items').waitFor();

    const {bytes} = await exportAs(app, 'PDF');
    expect(`${poppler(bytes, 'pdfimages', '-list', '-')}`).toContain('jpeg');
    expect(`${poppler(bytes, 'pdftotext', '-', '-')}`.trim()).toBe('Été');
    const svg = `${poppler(bytes, 'pdftocairo', '-svg', '-', '-')}`;
    expect(svg.match(/<path .*stroke-linecap/g)).toHaveLength(1);
  });
});

test('a note shows Chinese letters and a coloured emoji, not boxes', async () => {
  await openBoard(app, 'Study');
  const {bytes} = await exportAs(app, 'PNG 1×');
  const {x: left, y: top} = inExport(NOTE);
  const firstLine = await sharp(bytes)
    .extract({left, top, width: NOTE.w, height: 44})
    .removeAlpha()
    .raw()
    .toBuffer();
  // Neither the yellow paper nor its dark ink has a pixel as blue as a paint blob.
  const blue = firstLine.filter(
    (red, at) => at % 3 === 0 && firstLine[at + 2] - red > 60,
  );
  expect(blue.length).toBeGreaterThan(0);
});

test('a PNG has the detail of the original, whatever the zoom', async () => {
  await openBoard(app, 'Detail');
  const {bytes} = await exportAs(app, 'PNG 2×');
  const columns = await Promise.all(
    [100, 101, 2300, 2301].map((x) => pixelAt(bytes, 2 * MARGIN + x, 80)),
  );
  expect(columns.map(([red]) => red)).toEqual([0, 255, 0, 255]);
  await app.page.getByRole('dialog').waitFor({state: 'detached'});
});

test('an oversized board can be cancelled, and is scaled to fit with a message', async () => {
  await openBoard(app, 'Vast');
  const downloads = [];
  app.page.on('download', (file) => downloads.push(file.suggestedFilename()));
  await app.button('Export').click();
  expect(await seriousViolations(app.page)).toEqual([]);
  await app.button('PNG 2×').click();
  await app.page.getByRole('progressbar', {name: 'Exporting…'}).waitFor();
  await app.button('Cancel').click();

  const {bytes} = await exportAs(app, 'PNG 1×');
  await app.page.getByText('scaled down to 16384 × 73 pixels').waitFor();
  expect(downloads).toEqual(['Vast.png']);
  expect(await pixelAt(bytes, 30, 30)).toEqual(GREEN);
  expect(await pixelAt(bytes, 16350, 30)).toEqual(GREEN);
});

test('a note is sharp at 800%', async () => {
  await openBoard(app, 'Close');
  const board = boardOf(app);
  await eventually(async () => {
    const {x, y, w, h} = await board.area();
    const {data} = await board.pixels(
      box(x + w / 2 - 280, y + h / 2 - 80, 400, 160),
    );
    const reds = data.filter((_, at) => at % 3 === 0);
    const inked = reds.filter((red) => red < 60).length;
    const blurred = reds.filter((red) => red >= 60 && red < 230).length;
    expect(inked).toBeGreaterThan(4000);
    expect(blurred).toBeLessThan(inked / 5);
  });
});

test('an empty board says so', async () => {
  await openBoard(app, 'Blank');
  await app.button('Export').click();
  await app.page.getByText('This board is empty').waitFor();
  expect(await app.button('PDF').count()).toBe(0);
});
