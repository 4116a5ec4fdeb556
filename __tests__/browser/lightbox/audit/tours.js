// Every panel and state of the lightbox. A tour opens `file` and takes its steps
// in order; the screen is audited after each. `shade` is 'black' or 'white'.
const {dragOver} = require('../../support/imports');
const {modelShown} = require('../../support/models');
const {stillShown} = require('../../support/stills');

const click = async (app, ...names) => {
  for (const name of names) await app.button(name).last().click();
};
const shown = (app, text) => app.page.getByText(text).last().waitFor();
const field = (app, name) => app.page.getByRole('textbox', {name});
// A message in the picture's place leaves nothing to zoom.
async function inPlaceOfPicture(app, text) {
  await shown(app, text);
  for (const name of ['Zoom in', 'Study aids', 'Edit'])
    await app.button(name).waitFor({state: 'detached'});
}
const sharp = (app) =>
  app.page.getByTestId('current-page').getByTestId('preview').waitFor();

// Under the pointer, a toast stays for as long as the audit takes.
const holdToast = (app, text) =>
  app.page.getByRole('alert').getByText(text).hover();
const dropToast = (app) =>
  app
    .lightbox()
    .getByRole('alert')
    .click({position: {x: 8, y: 20}});

const bars = {
  file: (shade) => `${shade}.png`,
  steps: {
    bars: sharp,
    'tooltip and focus': async (app) => {
      await app.press('Tab');
      await app.button('Favourite').hover();
      await app.page.getByRole('tooltip').waitFor();
    },
    'zoomed under the bars': async (app) => {
      await app.page.mouse.move(200, 400);
      for (let step = 0; step < 4; step++) await app.press('+');
      await app.restingBox();
    },
    'toast from the app': async (app) => {
      await (
        await dragOver(app, [__filename])
      )();
      await holdToast(app, /import/i);
    },
    'toast with Undo': async (app) => {
      await app.press('Delete');
      await holdToast(app, 'Moved to Trash');
    },
    'controls hidden': async (app) => {
      await click(app, 'Undo');
      await app.expectShown(`${app.shade}.png`);
      await app.press('h');
    },
  },
};

const info = {
  file: (shade) => `${shade}.png`,
  steps: {
    info: (app) => click(app, 'Info'),
    'info, tag refused': async (app) => {
      await field(app, 'Add tag').fill('long '.repeat(20));
      await app.press('Enter');
      await shown(app, 'up to 80 characters');
    },
    'info filled': async (app) => {
      await field(app, 'Note').fill('Rim light on the left');
      await field(app, 'Add tag').fill(app.shade);
      await app.press('Enter');
      await app.button(`Remove tag ${app.shade}`).waitFor();
      await field(app, 'Add tag').fill('a');
    },
    'folder picker': (app) => click(app, 'Folder: No folder'),
    'new folder refused': async (app) => {
      await click(app, 'New folder', 'Create');
      await shown(app, 'Type a name');
    },
    'info details': async (app) => {
      await field(app, 'Name').fill(`All ${app.shade}`);
      await click(app, 'Create');
      await app.button(`Folder: All ${app.shade}`).waitFor();
      await app.page.getByText('Copied into library').scrollIntoViewIfNeeded();
    },
    'search by colour': async (app) => {
      await click(app, 'Search by this colour');
      await app.panel('This colour').getByTestId('tile').first().waitFor();
    },
  },
};

const otherPanels = {
  file: (shade) => `${shade}.png`,
  steps: {
    similar: async (app) => {
      await click(app, 'Similar');
      await app.panel('Similar').getByTestId('tile').first().waitFor();
    },
    'add to board': (app) => click(app, 'Done', 'Add to board'),
    'new board': (app) => click(app, 'New board'),
    'added to board': async (app) => {
      await click(app, 'Create');
      await holdToast(app, 'Added to');
    },
    more: async (app) => {
      await dropToast(app);
      await click(app, 'More');
    },
    shortcuts: (app) => click(app, 'Keyboard shortcuts'),
  },
};

const aids = {
  file: (shade) => `${shade}.png`,
  steps: {
    'study aids': (app) => click(app, 'Study aids'),
    'study aids on': (app) => click(app, 'Grayscale', 'Posterize', 'Mirror'),
    eyedropper: async (app) => {
      await click(app, 'Eyedropper');
      const {x, y, width, height} = await app.restingBox();
      await app.page.mouse.move(x + width / 2, y + height / 2);
      await app.page.mouse.down();
      await app.page.getByTestId('loupe').waitFor();
    },
    'study aids, lower part': async (app) => {
      await app.page.mouse.up();
      await app.page.getByRole('radio').last().scrollIntoViewIfNeeded();
    },
  },
};

const editor = {
  file: (shade) => `${shade}.png`,
  rootId: 'editor',
  steps: {
    editor: async (app) => {
      await click(app, 'Edit');
      await app.page.getByTestId('edit-preview').waitFor();
    },
    'editor changed': async (app) => {
      await click(app, 'Rotate right');
      await app.page
        .getByRole('slider', {name: 'Pixelate'})
        .press('ArrowRight');
    },
    confirmation: (app) => click(app, 'Cancel'),
  },
  leave: (app) => click(app, 'Discard'),
};

const video = {
  file: (shade) => `${shade}.mp4`,
  needsFfmpeg: true,
  steps: {
    video: (app) => app.button('Play').waitFor(),
    'video stepped': async (app) => {
      await click(app, 'Loop', 'Next frame');
      await stillShown(app, 1);
    },
    'frame saved': async (app) => {
      await click(app, 'Save frame');
      await holdToast(app, 'Saved frame');
    },
    'info of a saved frame': async (app) => {
      await click(app, 'Show', 'Info');
      await app.button(`Show ${app.shade}.mp4`).last().scrollIntoViewIfNeeded();
    },
  },
};

const pdf = {
  file: (shade) => `${shade}.pdf`,
  steps: {
    password: (app) => inPlaceOfPicture(app, 'Unlock'),
    'wrong password': async (app) => {
      await field(app, 'Password').fill('guess');
      await click(app, 'Unlock');
      await shown(app, 'Wrong password');
    },
    pdf: async (app) => {
      await field(app, 'Password').fill('secret');
      await click(app, 'Unlock');
      await stillShown(app, 1);
    },
    'go to page refused': async (app) => {
      await app.page.getByRole('button', {name: 'Go to page'}).click();
      await field(app, 'Page number').fill('99');
      await click(app, 'Go');
      await shown(app, 'Type a number');
    },
  },
};

const model = {
  file: (shade) => `${shade}.glb`,
  steps: {
    model: modelShown,
    'model with its camera buttons': (app) => click(app, 'Camera buttons'),
  },
};

// With the media engine stalled, each viewer stays in its loading state.
const loading = (extension) => ({
  file: (shade) => `${shade}.${extension}`,
  stalled: true,
  needsFfmpeg: extension === 'mp4',
  steps: {[`loading ${extension}`]: (app) => app.button('Close').waitFor()},
});

/** The picture's shade makes no difference to these. */
const FAILURE_TOURS = {
  'missing codec': {
    file: () => 'prores.mov',
    needsFfmpeg: true,
    steps: {'missing codec': (app) => inPlaceOfPicture(app, "can't play")},
  },
  unreadable: {
    file: () => 'damaged.png',
    steps: {
      unreadable: (app) => inPlaceOfPicture(app, "Couldn't read file"),
      'nothing similar': async (app) => {
        await click(app, 'Similar');
        await shown(app, 'Nothing similar');
      },
      'failed export': async (app) => {
        await click(app, 'More', 'Export copy');
        await holdToast(app, "Couldn't export: the file is damaged or gone.");
      },
    },
    leave: dropToast,
  },
};

module.exports = {
  FAILURE_TOURS,
  TOURS: {
    'loading a picture': loading('png'),
    'loading a video': loading('mp4'),
    'loading a PDF': loading('pdf'),
    bars,
    info,
    otherPanels,
    aids,
    editor,
    video,
    pdf,
    model,
  },
};
