// The user's own files on a phone, in a real folder, and the addresses that the
// document picker grants for them. The stand-ins read through `pathOf`.
const disk = require('node:fs');
const os = require('node:os');
const nodePath = require('node:path');
const {pathToFileURL} = require('node:url');
const {Platform} = require('react-native');

const PROVIDER = 'content://com.android.externalstorage.documents';
const top = disk.mkdtempSync(nodePath.join(os.tmpdir(), 'user 100% '));
const root = `${top}/storage`;
const grants = new Set();
let clock = 1_700_000_000;
afterAll(() => disk.rmSync(top, {recursive: true, force: true}));

const at = (name) => nodePath.join(root, name);
const everything = () => disk.readdirSync(root, {recursive: true}).sort();
const documentId = (name) => encodeURIComponent(`primary:${name}`);

function place(name) {
  disk.mkdirSync(nodePath.dirname(at(name)), {recursive: true});
  return at(name);
}

// A bookmark follows its file, and an Android grant belongs to a name.
function bookmarkOf(name) {
  const {ino, birthtimeNs} = disk.statSync(at(name), {bigint: true});
  return btoa(`${ino} ${birthtimeNs}`);
}

function pathOf(address) {
  const gone = `${top}/gone`;
  if (address.startsWith('bookmark://')) {
    const name = everything().find(
      (each) => address === `bookmark://${bookmarkOf(each)}`,
    );
    return name ? at(name) : gone;
  }
  if (!address.startsWith(PROVIDER)) return address;
  if (!grants.has(address.replace(/(\/tree\/[^/]+).*/, '$1'))) return gone;
  return at(
    decodeURIComponent(address.split('/').pop()).slice('primary:'.length),
  );
}

const userStorage = {
  grants,
  pathOf,

  /** What the picker says of a file or folder that is opened in place. */
  grant(name) {
    const kind = disk.statSync(at(name)).isDirectory() ? 'tree' : 'document';
    const isIos = Platform.OS === 'ios';
    const uri = isIos
      ? pathToFileURL(at(name)).href
      : `${PROVIDER}/${kind}/${documentId(name)}`;
    grants.add(uri);
    return {
      uri,
      bookmarkStatus: 'success',
      bookmark: isIos ? bookmarkOf(name) : btoa(uri),
    };
  },

  childAddress: (folder, name) =>
    `${folder.replace(/\/document\/.*/, '')}/document/${documentId(nodePath.relative(root, `${pathOf(folder)}/${name}`))}`,

  reset() {
    disk.rmSync(top, {recursive: true, force: true});
    disk.mkdirSync(root, {recursive: true});
    grants.clear();
  },
  put(name, text = `jpeg ${name}`) {
    disk.writeFileSync(place(name), text);
    clock += 60;
    disk.utimesSync(at(name), clock, clock);
  },
  move: (from, to) => disk.renameSync(at(from), place(to)),
  remove: (name) => disk.rmSync(at(name), {recursive: true}),
  unplug: (name) => disk.renameSync(at(name), `${top}/unplugged`),
  plugIn: (name) => disk.renameSync(`${top}/unplugged`, at(name)),

  /** Each file's name, date and text. */
  snapshot: () =>
    everything()
      .filter((name) => disk.statSync(at(name)).isFile())
      .map((name) => [
        name,
        disk.statSync(at(name)).mtimeMs,
        disk.readFileSync(at(name), 'utf8'),
      ]),
};

module.exports = {userStorage};
