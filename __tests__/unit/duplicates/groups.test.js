import {findGroups} from '../../../lib/duplicates/find-groups';
import {
  addReferences,
  getDuplicates,
  keepDuplicates,
  openLibrary,
  setLockState,
  trashReferences,
  updateReferences,
} from '../../../lib/db';
import {ImageDecoder} from '../../../lib/media';
import {groupDuplicates} from '../../../lib/media/engine/jobs/group-duplicates';
import {
  addReference,
  openEmptyLibrary,
  referenceFacts,
} from '../../support/library';
import {seededRandom} from '../../support/seeded-random';

const BASE = 0xf0f0_3c3c_9696_5a5an;
const hex = (hash) => hash.toString(16).padStart(16, '0');
const flipped = (hash, bits) =>
  bits.reduce((all, bit) => all ^ (1n << BigInt(bit)), hash);
const addImage = (name, bits = [], facts = {}) =>
  addReference(name, {perceptualHash: hex(flipped(BASE, bits)), ...facts});

async function groupedNames() {
  const groups = await Promise.all((await findGroups()).map(getDuplicates));
  return groups.map((group) => group.map(({fileName}) => fileName));
}

beforeEach(async () => {
  jest
    .spyOn(ImageDecoder, 'groupDuplicates')
    .mockImplementation((facts) => groupDuplicates({facts}));
  await openEmptyLibrary();
});

test('an empty library has no groups', async () => {
  expect(await findGroups()).toEqual([]);
});

test('five differing bits are near, and six are not', async () => {
  await addImage('a');
  await addImage('six', [1, 2, 3, 4, 5, 6]);
  expect(await groupedNames()).toEqual([]);
  await addImage('five', [0, 11, 22, 32, 63]);
  expect(await groupedNames()).toEqual([['a', 'five']]);
});

test('groups do not chain', async () => {
  await addImage('a');
  await addImage('b', [0, 1, 2, 3]);
  await addImage('c', [0, 1, 2, 3, 4, 5, 6, 7]);
  const groups = await groupedNames();
  expect(groups).toEqual([expect.arrayContaining(['b'])]);
  expect(groups[0]).toHaveLength(2);
});

test.each(['video', 'pdf', 'model3d'])(
  'a %s groups by its bytes, never by its picture',
  async (kind) => {
    await addImage('still');
    await addImage('other', [], {kind});
    await addImage('one', [], {kind, contentHash: 'same'});
    await addImage('copy', [], {kind, contentHash: 'same'});
    expect(await groupedNames()).toEqual([['one', 'copy']]);
  },
);

test('identical files with no picture group, newest group first', async () => {
  for (const name of ['a', 'b', 'b', 'a'])
    await addReference(name, {contentHash: name});
  expect(await groupedNames()).toEqual([
    ['a', 'a'],
    ['b', 'b'],
  ]);
});

test('one model file with other textures is another model', async () => {
  for (const pictureKey of ['oak', 'marble']) {
    await addReference('box.obj', {
      kind: 'model3d',
      contentHash: 'box',
      pictureKey,
    });
  }
  expect(await groupedNames()).toEqual([]);
});

test.each(['image', 'video'])(
  'a hidden, locked or trashed %s is left out',
  async (kind) => {
    const add = (name) => addImage(name, [], {kind, contentHash: 'same'});
    await add('shown');
    await trashReferences([await add('trashed')]);
    await updateReferences([await add('hidden')], {hidden: true});
    expect(await groupedNames()).toEqual([]);
    await setLockState('unlocked');
    const [seqs] = await findGroups();
    expect(await groupedNames()).toEqual([['shown', 'hidden']]);
    await setLockState('locked');
    expect(await findGroups()).toEqual([]);
    expect(await getDuplicates(seqs)).toHaveLength(1);
  },
);

describe('Keep all', () => {
  test.each(['image', 'pdf'])(
    'of a %s is remembered, until another copy comes',
    async (kind) => {
      const add = (name) => addImage(name, [], {kind, contentHash: 'same'});
      await keepDuplicates([await add('a'), await add('b')]);
      await openLibrary();
      expect(await groupedNames()).toEqual([]);
      await add('c');
      expect(await groupedNames()).toEqual([['a', 'b', 'c']]);
    },
  );

  test('can be undone', async () => {
    const undo = await keepDuplicates([
      await addImage('a'),
      await addImage('b', [1]),
    ]);
    await undo();
    expect(await groupedNames()).toEqual([['a', 'b']]);
  });

  test('brings out the other end of a chain', async () => {
    const kept = [await addImage('a', [0, 2]), await addImage('b')];
    await addImage('c', [5, 7, 8, 10]);
    await keepDuplicates(kept);
    expect(await groupedNames()).toEqual([['b', 'c']]);
  });
});

test('fifty thousand pictures with one hash are one group', () => {
  const seqs = Array.from({length: 50_000}, (_, at) => at + 1);
  const half = JSON.stringify(seqs.map(() => 0xdeadbeef));
  const facts = {
    seqs: JSON.stringify(seqs),
    highs: half,
    lows: half,
    identical: '[]',
    kept: '[]',
  };
  expect(groupDuplicates({facts}).map(({length}) => length)).toEqual([50_000]);
});

describe.each([1, 2, 3, 4])('against all pairs, seed %i', (seed) => {
  const random = seededRandom(seed);
  const below = (limit) => Math.floor(random() * limit);
  const someBits = (count) => Array.from({length: count}, () => below(64));

  // Each hash is new, or a few bits from an earlier one: pairs, clumps and chains.
  const hashes = [];
  while (hashes.length < 250) {
    hashes.push(
      hashes.length > 0 && random() < 0.6
        ? flipped(hashes[below(hashes.length)], someBits(below(8)))
        : flipped(BASE, someBits(200)),
    );
  }
  const isNear = (a, b) =>
    (hashes[a - 1] ^ hashes[b - 1]).toString(2).replaceAll('0', '').length <= 5;
  const pairsOf = (seqs) =>
    seqs.flatMap((a, at) => seqs.slice(at + 1).map((b) => [a, b]));
  const nearPairs = pairsOf(hashes.map((_, at) => at + 1)).filter((pair) =>
    isNear(...pair),
  );

  test('keeping group after group shows every near pair, and no other', async () => {
    await addReferences(
      hashes.map((hash) => referenceFacts('x', {perceptualHash: hex(hash)})),
    );
    const shown = new Set();
    for (
      let groups = await findGroups();
      groups.length > 0;
      groups = await findGroups()
    ) {
      expect(new Set(groups.flat()).size).toBe(groups.flat().length);
      for (const group of groups) {
        pairsOf(group).forEach((pair) => shown.add(String(pair)));
        await keepDuplicates((await getDuplicates(group)).map(({id}) => id));
      }
    }
    expect(nearPairs.length).toBeGreaterThan(100);
    expect([...shown].sort()).toEqual(nearPairs.map(String).sort());
  });
});
