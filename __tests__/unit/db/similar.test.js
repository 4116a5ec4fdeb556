import * as db from '../../../lib/db';
import {addReference, openEmptyLibrary} from '../../support/library';
import {seededRandom} from '../../support/seeded-random';

const BASE = 0xf0e1d2c3b4a59687n;
const hex = (bits) => bits.toString(16).padStart(16, '0');

/** A hash that differs from BASE in exactly `distance` random bits. */
function hashAt(distance, random) {
  const flipped = new Set();
  while (flipped.size < distance) flipped.add(Math.floor(random() * 64));
  return hex(
    [...flipped].reduce((bits, at) => bits ^ (1n << BigInt(at)), BASE),
  );
}

const similarNames = async (id, view) =>
  (await db.listSimilar(await db.getReference(id), view)).map(
    ({fileName}) => fileName,
  );

beforeEach(openEmptyLibrary);

test('finds what is within 12 bits, nearest first, and never itself', async () => {
  const random = seededRandom(3);
  const id = await addReference('self', {perceptualHash: hex(BASE)});
  await addReference('no hash');
  for (let step = 0; step <= 64; step++) {
    const distance = (step * 23) % 65;
    await addReference(`${distance}`, {
      perceptualHash: hashAt(distance, random),
    });
  }
  expect(await similarNames(id, {})).toEqual(
    Array.from({length: 13}, (_, n) => `${n}`),
  );
});

test('stays inside the view and stops at 50', async () => {
  const perceptualHash = hex(BASE);
  const folderId = await db.createFolder('Hands');
  const id = await addReference('self', {perceptualHash, folderId});
  await addReference('left hand', {perceptualHash, folderId});
  await addReference('right hand', {perceptualHash, folderId});
  await db.trashReferences([
    await addReference('gone', {perceptualHash, folderId}),
  ]);
  for (let n = 0; n < 60; n++) await addReference('outside', {perceptualHash});

  const scope = {kind: 'folder', id: folderId};
  expect(await similarNames(id, {scope})).toEqual(['right hand', 'left hand']);
  expect(await similarNames(id, {scope, text: 'left'})).toEqual(['left hand']);
  expect(await similarNames(id, {})).toHaveLength(50);
});
