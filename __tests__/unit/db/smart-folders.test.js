import * as db from '../../../lib/db';
import {exec} from '../../../lib/db/connection';
import {addReference, namesIn, openEmptyLibrary} from '../../support/library';
import {seededRandom} from '../../support/seeded-random';

const DAY = 24 * 60 * 60 * 1000;
const KINDS = ['image', 'video', 'model3d', 'pdf'];
const WORDS = ['hand', 'tree', "o'clock", '50%'];
const COLOUR_OF_BIN = {0: '#202020', 48: '#e02020', 63: '#e0e0e0'};

const binsWith = (shares) =>
  Array.from({length: 64}, (_, bin) => shares[bin] ?? 0);
const namesFor = async (match, rules) =>
  namesIn({
    sort: 'oldest',
    scope: {
      kind: 'smart',
      id: await db.saveSmartFolder({name: 'Smart', match, rules}),
    },
  });

beforeEach(openEmptyLibrary);

test('any mix of rules agrees with a plain filter', async () => {
  const random = seededRandom(5);
  const pick = (list) => list[Math.floor(random() * list.length)];
  const tagIds = {
    ink: await db.createTag('ink'),
    oil: await db.createTag('oil'),
  };
  const library = [];
  for (let n = 0; n < 60; n++) {
    const facts = {
      word: pick(WORDS),
      kind: pick(KINDS),
      tags: Object.keys(tagIds).filter(() => random() < 0.5),
      favourite: random() < 0.5,
      age: pick([0.5, 6.5, 7.5, 40]),
      shares: {0: pick([0, 49, 50]), 48: pick([0, 400]), 63: pick([10, 500])},
    };
    const name = `${facts.word} ${'x'.repeat(n + 1)}`;
    const id = await addReference(name, {
      kind: facts.kind,
      colorBins: binsWith(facts.shares),
    });
    for (const tag of facts.tags) await db.addTag([id], tag);
    await db.updateReferences([id], {favourite: facts.favourite});
    await exec('UPDATE reference SET addedAt = ? WHERE id = ?', [
      Date.now() - facts.age * DAY,
      id,
    ]);
    library.push({name, ...facts});
  }

  const rules = [
    ...['is', 'isNot'].flatMap((op) => [
      ...Object.entries(tagIds).map(([tag, value]) => [
        {field: 'tag', op, value},
        (r) => r.tags.includes(tag) === (op === 'is'),
      ]),
      ...KINDS.map((value) => [
        {field: 'type', op, value},
        (r) => (r.kind === value) === (op === 'is'),
      ]),
    ]),
    ...[true, false].map((value) => [
      {field: 'favourite', op: 'is', value},
      (r) => r.favourite === value,
    ]),
    ...[1, 7, 30].map((value) => [
      {field: 'added', op: 'within', value},
      (r) => r.age <= value,
    ]),
    ...Object.entries(COLOUR_OF_BIN).map(([bin, value]) => [
      {field: 'colour', op: 'near', value},
      (r) => r.shares[bin] >= 50,
    ]),
    ...WORDS.map((value) => [
      {field: 'text', op: 'contains', value},
      (r) => r.word === value,
    ]),
  ];
  for (let round = 0; round < 150; round++) {
    const chosen = Array.from({length: 1 + (round % 4)}, () => pick(rules));
    const [match, method] = pick([
      ['all', 'every'],
      ['any', 'some'],
    ]);
    expect(
      await namesFor(
        match,
        chosen.map(([rule]) => rule),
      ),
    ).toEqual(
      library
        .filter((r) => chosen[method](([, holds]) => holds(r)))
        .map(({name}) => name),
    );
  }
});

test.each(['is', 'isNot'])(
  'a rule "tag %s" matches nothing once its tag is deleted',
  async (op) => {
    const [ink, oil] = [await addReference('a'), await addReference('b')];
    await db.addTag([ink], 'ink');
    await db.addTag([ink, oil], 'oil');
    const value = await db.createTag('INK');
    await db.deleteTag(value);
    expect(await namesFor('all', [{field: 'tag', op, value}])).toEqual([]);
    expect(await db.listTags()).toMatchObject([{name: 'oil', count: 2}]);
    expect(await namesIn({text: 'ink'})).toEqual([]);
  },
);

test('"any" does not reach hidden or deleted references', async () => {
  await db.updateReferences([await addReference('hidden')], {hidden: true});
  await db.trashReferences([await addReference('deleted')]);
  const rules = KINDS.map((value) => ({field: 'type', op: 'is', value}));
  expect(await namesFor('any', rules.reverse())).toEqual([]);
});

test.each([
  [[]],
  [[{field: 'text', value: ' '}]],
  [[{field: 'added', value: NaN}]],
  [[{field: 'tag', value: null}]],
])('the rules %j are refused', async (rules) => {
  await expect(namesFor('all', rules)).rejects.toMatchObject({
    code: 'rule-incomplete',
  });
});

describe('colour', () => {
  beforeEach(async () => {
    await addReference('mid grey', {colorBins: binsWith({42: 1000})});
    await addReference('red hand', {colorBins: binsWith({48: 50, 63: 950})});
    await addReference('red tree', {colorBins: binsWith({48: 600, 0: 49})});
  });

  test('a colour near the edge of a bin tries the next bin too', async () => {
    expect(await namesIn({colour: '#7f7f7f'})).toEqual(['mid grey']);
    expect(await namesIn({colour: '#707070'})).toEqual([]);
  });

  test('a colour and words narrow each other', async () => {
    expect(await namesIn({colour: '#ff0000'})).toEqual([
      'red tree',
      'red hand',
    ]);
    expect(await namesIn({colour: '#ff0000', text: 'hand'})).toEqual([
      'red hand',
    ]);
  });

  test('the colours on offer are those that the view holds', async () => {
    expect(await db.listColours({text: 'red', colour: '#0000ff'})).toEqual([
      '#e02020',
      '#e0e0e0',
    ]);
  });
});
