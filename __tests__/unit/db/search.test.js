import {
  addTag,
  listSharedTags,
  removeTag,
  updateReferences,
} from '../../../lib/db';
import {addReference, namesIn, openEmptyLibrary} from '../../support/library';
import {seededRandom} from '../../support/seeded-random';

const search = (text) => namesIn({text});

beforeEach(async () => {
  await openEmptyLibrary();
  await addReference('other.tif');
});

test.each([
  ['hand', 'leftHand_study.png'],
  ['lefthand', 'my_leftHand.png'],
  ['leftHand', 'lefthand.png'],
  ['cafe', 'café.jpg'],
  ['café', 'cafe\u0301.jpg'],
  ['CAFÉ', 'cafe.jpg'],
  ['strasse', 'Straße.jpg'],
  ['0412', 'IMG_20240412.jpg'],
  ['IMG_2024', 'IMG_20240412.jpg'],
  ['参考', '人物参考資料.png'],
  ['手', '50% #2 左手首.png'],
  ['손', '왼손그림.png'],
  ['рук', 'Рука.jpg'],
  ['3/4', 'head 3/4.jpg'],
  ["artist's", 'artist’s hand.jpg'],
  ['artists', "artist's hand.jpg"],
  ['three-quarter', 'portrait three quarter.jpg'],
  ['quarter three', 'portrait-three-quarter.jpg'],
  ['50%', '50% grey.jpg'],
  ['AND', 'light and shade.jpg'],
  ['"', '12" ruler.jpg'],
  ['🎨', 'paint🎨.jpg'],
])('%s finds %s', async (text, fileName) => {
  await addReference(fileName);
  expect(await search(text)).toEqual([fileName]);
});

test.each([
  ['hand foot', 'hand.jpg'],
  ['3/4', '34.jpg'],
  ['hand OR foot', 'hand.jpg'],
  ['*', 'hand.jpg'],
  ['考参', '参考.jpg'],
])('%s does not find %s', async (text, fileName) => {
  await addReference(fileName);
  expect(await search(text)).toEqual([]);
});

test('tags and notes are found as soon as they are saved, until removed', async () => {
  const id = await addReference('a.jpg');
  await addTag([id], 'Anatomy');
  await updateReferences([id], {note: 'rim light'});
  expect(await search('anat rim')).toEqual(['a.jpg']);

  const [tag] = await listSharedTags([id]);
  await removeTag([id], tag.id);
  await updateReferences([id], {note: ''});
  expect([await search('anat'), await search('rim')]).toEqual([[], []]);
});

test('any name is found by typing it, and no text makes a search throw', async () => {
  const random = seededRandom(1);
  const pieces = [
    ...'"\'*^:(){}+-,.%_\\ \0aZ7é手ßİ\u0301🎨§',
    'NEAR',
    'NOT',
    'words:',
  ];
  const pick = () => pieces[Math.floor(random() * pieces.length)];
  for (let round = 0; round < 300; round++) {
    const name = Array.from({length: 1 + (round % 7)}, pick).join('');
    await addReference(name);
    expect(await search(name)).toContain(name);
  }
});
