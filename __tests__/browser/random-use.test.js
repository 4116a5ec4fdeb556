// A seeded stream of taps, drags, keys and typing, with restarts between.
const {seededRandom} = require('../support/seeded-random');
const {launchApp, PHONE, TABLET} = require('./support/app');
const {runSql} = require('./support/database');
const {file, pictures} = require('./support/imports');
const {makePdf} = require('./support/pdfs');
const {storedFiles} = require('./support/storage');

const ACTIONS = 2000;
const RESTART_EVERY = 250;
const KEYS = [
  'Escape',
  'Escape',
  'Enter',
  'Tab',
  'ArrowRight',
  'ArrowLeft',
  'Delete',
  'Control+z',
  ...'ifegm+0 ',
];
const TEXTS = [
  'hand',
  '1',
  'Été 参考 🎨',
  '"; --',
  '<b>',
  '#ff0000',
  '',
  'x'.repeat(90),
];

/** Runs in the page: the middle of each control that a finger could reach. */
function reachableControls() {
  return [
    ...document.querySelectorAll('button, a, input, textarea, [tabindex="0"]'),
  ].flatMap((control) => {
    const {left, top, width, height} = control.getBoundingClientRect();
    const point = {x: left + width / 2, y: top + height / 2};
    const reached = control.contains(
      document.elementFromPoint(point.x, point.y),
    );
    return reached
      ? [{...point, typed: control.matches('input, textarea')}]
      : [];
  });
}

test(`${ACTIONS} random actions leave no error, a sound database and every file`, async () => {
  const random = seededRandom(Number(process.env.SEED ?? 1));
  const pick = (list) => list[Math.floor(random() * list.length)];
  const files = [
    ...(await pictures(6)),
    await makePdf('book.pdf'),
    file('broken.jpg', '<html>'),
  ];
  const app = await launchApp({...TABLET, reducedMotion: 'reduce'});

  async function act() {
    const {page} = app;
    const {width, height} = page.viewportSize();
    const anywhere = () => [random() * width, random() * height];
    const roll = random();
    if (roll < 0.12) return page.keyboard.press(pick(KEYS));
    if (roll < 0.2) {
      await page.mouse.move(...anywhere());
      await page.mouse.down();
      await page.mouse.move(...anywhere(), {steps: 3});
      return page.mouse.up();
    }
    const control = pick(await page.evaluate(reachableControls));
    if (!control) return page.keyboard.press('Escape');
    await page.mouse.click(control.x, control.y);
    return control.typed && page.keyboard.insertText(pick(TEXTS));
  }

  try {
    await app.importFiles(files);
    for (let done = 0; done < ACTIONS; done += RESTART_EVERY) {
      await app.page.setViewportSize(
        ((done / RESTART_EVERY) % 2 ? PHONE : TABLET).viewport,
      );
      // The choice can come after a restart has closed the page.
      app.page.on('filechooser', (chooser) =>
        chooser.setFiles(files[0]).catch(() => {}),
      );
      for (let step = 0; step < RESTART_EVERY; step++) await act();
      expect(await app.page.getByText('Something went wrong').count()).toBe(0);
      await app.restart();
    }

    expect(app.problems).toEqual([]);

    const [integrity, broken, copies] = await runSql(app, [
      ['PRAGMA integrity_check'],
      ['PRAGMA foreign_key_check'],
      ["SELECT uri FROM reference WHERE storage = 'copied'"],
    ]);
    expect([integrity, broken]).toEqual([[{integrity_check: 'ok'}], []]);
    expect(await storedFiles(app, 'originals')).toEqual(
      expect.arrayContaining(copies.map(({uri}) => `/${uri}`)),
    );
  } finally {
    await app.close();
  }
}, 1_200_000);
