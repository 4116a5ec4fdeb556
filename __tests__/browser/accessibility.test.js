const {launchApp, PHONE, TABLET} = require('./support/app');
const {seriousViolations} = require('./support/axe');
const {boardOf} = require('./support/board');
const {picture, file} = require('./support/imports');

// Each step goes on from the last. The lightbox has an audit of its own.
const SCREENS = {
  'empty library': [],
  'import menu': ['Import'],
  'web capture': ['Web Capture'],
  'import sheet': [
    'Close',
    async (app) => {
      const twin = await picture('a.jpg');
      await app.chooseFiles([
        twin,
        {...twin, name: 'b.jpg'},
        file('notes.txt', 'text'),
      ]);
      await app.button('Done').waitFor();
    },
  ],
  library: ['Done'],
  'sort menu': ['Sort and size'],
  'colour picker': ['Name, A to Z', 'Colour'],
  selection: ['Cancel', 'Select', 'Select all'],
  'smart folder': ['Cancel', 'sidebar', 'New smart folder'],
  duplicates: [
    'Cancel',
    'Duplicates',
    (app) => app.button('Remove others').waitFor(),
  ],
  trash: [
    'Remove others',
    'Back',
    'sidebar',
    'Trash',
    (app) => app.tiles().waitFor(),
  ],
  'no boards': [(app) => app.openTab('Boards')],
  // The Library's tiles linger for a moment under the opening board.
  board: [
    'New board',
    (app) => boardOf(app).tray().getByTestId('tile').first().click(),
  ],
  boards: ['Back'],
  practice: [(app) => app.openTab('Practice')],
  progress: [(app) => app.openTab('Progress')],
  routine: ['New routine'],
  settings: ['Cancel', (app) => app.openTab('Settings')],
};

test.each([
  ['phone', PHONE],
  ['tablet', TABLET],
])(
  'on a %s, axe finds nothing serious on any screen in either theme',
  async (size, device) => {
    // With no fades, colours are judged at their full strength.
    const app = await launchApp({...device, reducedMotion: 'reduce'});
    const take = (step) => {
      if (step === 'sidebar')
        return size === 'phone' && take('Folders and tags');
      return typeof step === 'string'
        ? app.button(step).last().click()
        : step(app);
    };
    try {
      const faults = [];
      for (const [name, steps] of Object.entries(SCREENS)) {
        for (const step of steps) await take(step);
        for (const colorScheme of ['dark', 'light']) {
          await app.page.emulateMedia({colorScheme});
          await app.page.screenshot({
            path: `build/screens/${size} ${colorScheme} ${name}.png`,
          });
          const found = await seriousViolations(app.page);
          faults.push(
            ...found.map((fault) => `${name}, ${colorScheme}: ${fault}`),
          );
        }
      }
      expect([...faults, ...app.problems]).toEqual([]);
    } finally {
      await app.close();
    }
  },
  400_000,
);
