import * as db from '../../../lib/db';
import {addReference, namesIn, openEmptyLibrary} from '../../support/library';

const {ALL, setLockState} = db;
const LOOK = {
  perceptualHash: '00ff00ff00ff00ff',
  colorBins: [1000],
  storage: 'linked',
};
const HIDDEN = {kind: 'hidden'};

// Exports that write, compute, or see everything on purpose and never reach a screen.
const NOT_A_READ =
  /^(add|announce|create|delete|ensure|expect|forget|keep|merge|move|remove|rename|replace|restore|retry|save|set|trash|update)[A-Z]|^[A-Z]/;
const OTHERS =
  `boundsOf extentOf foldName newId onChange openLibrary overlaps packBoxes
  startingSize storedPathsOf stripAccents
  adoptSnapshot eraseDatabase eraseScratchDatabase snapshotForExport
  findUnusedPictureKeys listBoardIdsWithout strayFilesAmong
  listAllLinksForRelinking listAllUnreadForIndexing listExpiredTrash listStrayFiles`.split(
    /\s+/,
  );

/** One open reference, and a secret one with a frame, which `conceal` puts away. */
async function libraryWith(conceal) {
  const open = await addReference('open.png', LOOK);
  const publicBoard = await db.createBoard('Open board');
  await db.addReferencesToBoard(publicBoard, [open]);
  const smart = await db.saveSmartFolder({
    name: 'Images',
    match: 'all',
    rules: [{field: 'type', op: 'is', value: 'image'}],
  });
  await db.addTag([open], 'shared');

  const secretLook = {...LOOK, colorBins: [500, 500]};
  const secret = await addReference('secret.png', secretLook);
  const frame = await addReference('secret frame.png', {
    ...secretLook,
    parentId: secret,
  });
  const trashed = await addReference('secret trashed.png', {parentId: frame});
  const secrets = [secret, frame, trashed];
  await db.trashReferences([trashed]);
  await db.updateReferences([secret], {favourite: true, note: 'secret note'});
  await db.addTag([secret], 'shared');
  await db.addTag([secret, trashed], 'secret tag');
  await db.keepDuplicates([open, secret]);
  await db.addReferencesToBoard(publicBoard, [secret]);
  await db.savePracticeSession({
    id: 'session',
    type: 'gesture',
    sourceScope: ALL,
    plan: [],
    aids: {},
    startedAt: 1,
    localDate: '2026-01-01',
    shownRefIds: secrets,
    totalSec: 90,
  });
  const place = await conceal(secret);
  const ids = [open, ...secrets];
  const scopes = [
    ...['all', 'favourites', 'hidden', 'trash'].map((kind) => ({kind})),
    ...(await db.listTags()).map(({id}) => ({kind: 'tag', id})),
    {kind: 'tag', id: await db.createTag('secret tag')},
    {kind: 'smart', id: smart},
    {kind: 'listed', id: ids},
    {kind: 'board', id: publicBoard},
    ...(place ? [place] : []),
  ];
  const seqs = (await db.getReferences(ids)).map(({seq}) => seq);
  return {open, secret, secrets, ids, seqs, scopes};
}

const WAYS = {
  hidden: (id) => db.updateReferences([id], {hidden: true}),
  'in a subfolder of a locked folder': async (id) => {
    const top = await db.createFolder('secret folder');
    const folderId = await db.createFolder('secret subfolder', top);
    await db.updateReferences([id], {folderId});
    await db.setFolderLocked(top, true);
    return {kind: 'folder', id: folderId};
  },
  'on a locked board': async (id) => {
    const board = await db.createBoard('secret board');
    await db.addReferencesToBoard(board, [id]);
    await db.setBoardLocked(board, true);
    return {kind: 'board', id: board};
  },
};

/** Every read that lib/db exports, with each list of arguments to try. */
function callsFor({open, ids, seqs, scopes}) {
  const each = (values) => values.map((value) => [value]);
  const views = scopes.flatMap((scope) => [
    ...db.SORT_NAMES.map((sort) => ({scope, sort})),
    {scope, text: 'secret'},
    {scope, colour: '#202060'},
  ]);
  const boards = scopes.filter(({kind}) => kind === 'board').map(({id}) => id);
  const none = [[]];
  return {
    countDrawable: each(scopes),
    countHiddenByLocking: each(boards),
    countReferences: each(views),
    countUnreadFiles: none,
    getBoard: each(boards),
    getDuplicates: [[seqs]],
    getPlacedReferences: [[ids]],
    getReference: each(ids),
    getReferences: [[ids]],
    getScopeName: each(scopes),
    listBoardItems: each(boards),
    listBoards: none,
    listColours: each(views),
    listDrawableIds: each(scopes),
    listFolders: none,
    listGoals: none,
    listLinkUris: [[ids]],
    listPracticeDays: none,
    listPracticeSessions: none,
    listReferenceIds: each(views),
    listReferences: each(views),
    listRoutines: none,
    listSavedFrom: each(ids),
    listSharedTags: ids.map((id) => [[id]]),
    listSimilar: views.map((view) => [{id: open, ...LOOK}, view]),
    listSmartFolders: none,
    listTags: none,
    opensWhileLocked: each(scopes),
    readDuplicateFacts: none,
  };
}

async function readAll(calls) {
  const answers = {};
  for (const [name, argumentLists] of Object.entries(calls)) {
    answers[name] = [];
    for (const args of argumentLists) {
      const answer = await db[name](...args);
      answers[name].push(answer instanceof Map ? [...answer] : answer);
    }
  }
  return answers;
}

beforeEach(openEmptyLibrary);

test('every read that the database exports is searched below', () => {
  const reads = Object.keys(db).filter(
    (name) => !NOT_A_READ.test(name) && !OTHERS.includes(name),
  );
  const searched = Object.keys(callsFor({ids: [], scopes: []}));
  expect(searched.sort()).toEqual(reads.sort());
});

test.each(Object.keys(WAYS))(
  'while locked, each query answers as if a reference %s did not exist',
  async (way) => {
    const library = await libraryWith(WAYS[way]);
    const calls = callsFor(library);
    await setLockState('unlocked');
    expect(await namesIn({text: 'secret'})).toEqual([
      'secret frame.png',
      'secret.png',
    ]);

    await setLockState('locked');
    const locked = await readAll(calls);
    expect(JSON.stringify(locked)).not.toContain('secret');
    expect(await namesIn({})).toEqual(['open.png']);

    await setLockState('off');
    await db.trashReferences(library.secrets);
    await db.deleteTrashed(library.secrets);
    await db.deleteTag(await db.createTag('secret tag'));
    for (const {id} of (await db.listFolders()).reverse())
      await db.deleteFolder(id);
    for (const {id, locked: isLocked} of await db.listBoards())
      if (isLocked) await db.deleteBoard(id);
    await setLockState('locked');
    expect(locked).toEqual(await readAll(calls));
  },
);

test('with the lock off, hidden items show in Hidden only, and locks conceal nothing', async () => {
  for (const [way, conceal] of Object.entries(WAYS))
    await conceal(await addReference(way));
  expect(await namesIn({scope: HIDDEN})).toEqual(['hidden']);
  expect(await namesIn({sort: 'oldest'})).toEqual(Object.keys(WAYS).slice(1));
  expect(await db.listFolders()).toHaveLength(2);
  expect(await db.listBoards()).toHaveLength(1);
});

test('locking a board counts the references that it newly hides, frames included', async () => {
  await setLockState('unlocked');
  const ids = [];
  for (const name of ['a', 'b', 'hidden', 'trashed'])
    ids.push(await addReference(name));
  await addReference('frame of a', {parentId: ids[0]});
  await addReference('elsewhere');
  const board = await db.createBoard('Board');
  await db.addReferencesToBoard(board, ids);
  await db.addReferencesToBoard(board, [ids[0]]);
  await db.updateReferences([ids[2]], {hidden: true});
  await db.trashReferences([ids[3]]);
  expect(await db.countHiddenByLocking(board)).toBe(3);

  await setLockState('locked');
  expect(await db.countReferences({})).toBe(4);
  await db.setBoardLocked(board, true);
  expect(await db.countReferences({})).toBe(1);
});

test('a lock cannot be removed while locked, nor by opening the database again', async () => {
  const {id} = await WAYS['on a locked board'](await addReference('a'));
  await setLockState('locked');
  await db.setBoardLocked(id, false);
  await db.openLibrary();
  expect(await namesIn({})).toEqual([]);
  await setLockState('unlocked');
  await db.setBoardLocked(id, false);
  await setLockState('locked');
  expect(await namesIn({})).toEqual(['a']);
});

test('purging, indexing and relinking see everything, and a purge reveals no frame', async () => {
  const {secret, secrets} = await libraryWith(WAYS.hidden);
  await setLockState('locked');
  const idsOf = (rows) => rows.map(({id}) => id);
  expect(idsOf(await db.listAllUnreadForIndexing())).toContain(secret);
  const links = await db.listAllLinksForRelinking();
  expect(idsOf(links.filter(({concealed}) => concealed))).toEqual(
    secrets.slice(0, 2),
  );
  await db.trashReferences([secret]);
  expect(await db.listExpiredTrash(Date.now() * 2)).toContain(secret);
  await db.deleteTrashed([secret]);
  expect(await namesIn({})).toEqual(['open.png']);
  await setLockState('unlocked');
  expect(await namesIn({scope: HIDDEN})).toEqual(['secret frame.png']);
});

test('an import into a folder that has been locked meanwhile makes no twin folders', async () => {
  const top = await db.createFolder('Top');
  const inner = await db.ensureFolderPath(top, ['Inner']);
  await db.setFolderLocked(top, true);
  await setLockState('locked');
  expect(await db.ensureFolderPath(top, ['Inner'])).toBe(inner);
  expect(await db.createFolder('Top')).not.toBe(top);
});
