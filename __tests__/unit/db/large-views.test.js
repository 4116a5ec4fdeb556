// Large enough that a page is found both by sorting a few and along an index.
import * as db from '../../../lib/db';
import {exec} from '../../../lib/db/connection';
import {openEmptyLibrary, referenceFacts} from '../../support/library';
import {seededRandom} from '../../support/seeded-random';

const COUNT = 1200;
const PAGE = 20;
const RED = Array.from({length: 64}, (_, bin) => (bin === 48 ? 900 : 0));
const random = seededRandom(5);
const SHARES = {
  hand: 0.7,
  rare: 0.05,
  red: 0.7,
  wide: 0.7,
  narrow: 0.05,
  filed: 0.6,
  secret: 0.1,
  placed: 0.03,
  favourite: 0.1,
  hidden: 0.1,
  trashed: 0.1,
};

const items = Array.from({length: COUNT}, (_, seq) => {
  const has = Object.fromEntries(
    Object.entries(SHARES).map(([name, share]) => [name, random() < share]),
  );
  const fileName = `${has.hand ? 'hand' : 'foot'} ${has.rare ? 'owl' : 'cat'}`;
  const facts = referenceFacts(fileName, {
    bytes: Math.floor(random() * 50),
    colorBins: has.red ? RED : [],
  });
  return {...has, ...facts, seq, facts};
});
const idsOf = (list) => list.map(({id}) => id);
const having = (trait) => idsOf(items.filter((item) => item[trait]));
const ids = {};

beforeAll(async () => {
  await openEmptyLibrary();
  await db.addReferences(items.map(({facts}) => facts));
  ids.filed = await db.createFolder('Filed');
  ids.secret = await db.createFolder('Secret', ids.filed);
  await db.updateReferences(having('filed'), {folderId: ids.filed});
  await db.updateReferences(having('secret'), {folderId: ids.secret});
  for (const tag of ['wide', 'narrow']) {
    ids[tag] = await db.createTag(tag);
    await db.addTag(having('favourite'), tag);
    await db.removeTag(having('favourite'), ids[tag]);
    await db.addTag(having(tag), tag);
    await db.addTag(having(tag), tag);
  }
  await db.addReferencesToBoard(await db.createBoard('Mine'), having('placed'));
  await db.updateReferences(having('favourite'), {favourite: true});
  await db.updateReferences(having('hidden'), {hidden: true});
  await db.trashReferences(having('trashed'));
  await exec('UPDATE folder SET locked = 1 WHERE id = ?', [ids.secret]);
  await exec('UPDATE board SET locked = 1');
}, 60000);

const ORDERS = {
  newest: (a, b) => b.seq - a.seq,
  largest: (a, b) => b.bytes - a.bytes || b.seq - a.seq,
  smallest: (a, b) => a.bytes - b.bytes || a.seq - b.seq,
};
const SEARCHES = [
  [{}, () => true],
  [{text: 'han'}, (item) => item.hand],
  [{text: 'owl'}, (item) => item.rare],
  [{text: 'wide', colour: '#ff0000'}, (item) => item.wide && item.red],
];

describe.each(['off', 'locked', 'unlocked'])('with the lock %s', (state) => {
  const visible = items.filter(
    (item) =>
      state !== 'locked' || !(item.hidden || item.secret || item.placed),
  );
  const library = visible.filter(
    (item) => !item.trashed && !(item.hidden && state === 'off'),
  );
  beforeEach(() => db.setLockState(state));

  test.each([
    ['all', null, library],
    ['favourites', null, library.filter((item) => item.favourite)],
    ['hidden', null, visible.filter((item) => item.hidden && !item.trashed)],
    ['trash', null, visible.filter((item) => item.trashed)],
    ['tag', 'wide', library.filter((item) => item.wide)],
    ['tag', 'narrow', library.filter((item) => item.narrow)],
    ['folder', 'filed', library.filter((item) => item.filed || item.secret)],
  ])(
    'pages and counts of %s %s agree with a plain filter',
    async (kind, name, members) => {
      for (const [search, matches] of SEARCHES) {
        const view = {scope: {kind, id: ids[name]}, ...search};
        const wanted = members.filter(matches);
        expect(await db.countReferences(view)).toBe(wanted.length);
        for (const [sort, order] of Object.entries(ORDERS)) {
          const first = await db.listReferences({...view, sort}, {limit: PAGE});
          const second = await db.listReferences(
            {...view, sort},
            {after: first.at(-1), limit: PAGE},
          );
          expect(idsOf([...first, ...second])).toEqual(
            idsOf(wanted.sort(order)).slice(0, 2 * PAGE),
          );
        }
      }
    },
    60000,
  );

  test('a tag counts what its view shows', async () => {
    expect((await db.listTags()).map(({count}) => count)).toEqual(
      ['narrow', 'wide'].map(
        (tag) => library.filter((item) => item[tag]).length,
      ),
    );
  });
});

test('a listed reference has every field', async () => {
  const [listed] = await db.listReferences({}, {limit: 1});
  expect(listed).toStrictEqual(await db.getReference(listed.id));
});

test('a purged reference leaves the count of its tag', async () => {
  await db.deleteTrashed(having('trashed'));
  expect((await db.listTags()).at(-1).count).toBe(
    items.filter((item) => item.wide && !item.trashed).length,
  );
});
