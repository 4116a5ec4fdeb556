// Links real files. A system picker can't be driven, so each one answers with
// the handles that the browser gives for the same paths dropped on the window.
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const {dragOver} = require('./imports');

/** A folder on the disk, outside the app. */
function createDesk() {
  const root = fs.mkdtempSync(path.join(os.tmpdir(), 'desk-'));
  const at = (name) => path.join(root, name);
  const place = (name) => {
    fs.mkdirSync(path.dirname(at(name)), {recursive: true});
    return at(name);
  };
  return {
    at,
    put: (...files) =>
      files.forEach(({name, buffer}) => fs.writeFileSync(place(name), buffer)),
    move: (from, to) => fs.renameSync(at(from), place(to)),
    copy: (from, to) => fs.copyFileSync(at(from), place(to)),
    remove: (name = '') => fs.rmSync(at(name), {recursive: true}),
  };
}

function catchHandles() {
  const {promise: handles, resolve} = Promise.withResolvers();
  const keep = (event) => {
    event.preventDefault();
    event.stopImmediatePropagation();
    if (event.type !== 'drop') return;
    const items = [...event.dataTransfer.items];
    resolve(Promise.all(items.map((item) => item.getAsFileSystemHandle())));
  };
  const listening = new AbortController();
  ['dragenter', 'dragover', 'drop'].forEach((type) =>
    window.addEventListener(type, keep, {
      capture: true,
      signal: listening.signal,
    }),
  );
  handles.then(() => listening.abort());
  window.showOpenFilePicker = () => handles;
  window.showDirectoryPicker = async () => (await handles)[0];
}

/** The next picker answers with these paths, which may be read from now on. */
async function willPick(app, paths) {
  await app.page.evaluate(catchHandles);
  await (
    await dragOver(app, paths)
  )();
  await app.page.evaluate(() => window.showOpenFilePicker().then(() => {}));
}

/** Links paths through `source`, Files or Folder. Leaves the finished sheet open. */
async function link(app, source, paths) {
  await willPick(app, paths);
  await app.button('Import').click();
  await app.page.getByRole('radio', {name: 'Link'}).click();
  await app.button(source).click();
  await app.button('Done').waitFor({timeout: 100_000});
}

/** The user comes back from another window. */
const comeBack = ({page}) =>
  page.evaluate(() => window.dispatchEvent(new Event('focus')));

module.exports = {comeBack, createDesk, link, willPick};
