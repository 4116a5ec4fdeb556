import disk from 'node:fs';
import {TemporaryDirectoryPath} from '@dr.pogodin/react-native-fs';

import * as db from '../../lib/db';
import {importFiles, sweepStrayFiles} from '../../lib/intake';
import {ImageDecoder} from '../../lib/media';
import {
  fileOf,
  holdAt,
  resetPhone,
  storedFiles,
  textAt,
} from '../support/intake';
import {namesIn} from '../support/library';

/** As a picker leaves it: a copy of its own, which intake may move. */
function picked(name, text) {
  const uri = `${TemporaryDirectoryPath}/${name}`;
  disk.mkdirSync(TemporaryDirectoryPath, {recursive: true});
  disk.writeFileSync(uri, text);
  return {name, size: text.length, uri, temporary: true};
}

const bust = () => [
  fileOf('skin.png', 'png skin'),
  fileOf('bust.obj', 'obj bust.mtl'),
  fileOf('bust.mtl', 'unsupported skin.png'),
];

beforeEach(async () => {
  await resetPhone();
  // Here a file names others with each word after its first.
  jest
    .spyOn(ImageDecoder, 'sideFileNames')
    .mockImplementation(async (path, {sideFiles}) => {
      const texts = await Promise.all(
        [path, ...sideFiles.map(({uri}) => uri)].map(textAt),
      );
      return texts.flatMap((text) => text.split(' ').slice(1));
    });
});

test('two models each keep a shared texture, and other files keep their order', async () => {
  const onProgress = jest.fn();
  const {added, skipped} = await importFiles(
    [
      fileOf('first.jpg'),
      picked('skin.png', 'png'),
      picked('a.gltf', 'gltf skin.png SKIN.PNG'),
      picked('b.gltf', 'gltf skin.png gone.png'),
      fileOf('last.jpg'),
    ],
    {onProgress},
  );
  const references = await db.getReferences(added);
  expect(skipped).toEqual([]);
  expect(references.map(({fileName}) => fileName)).toEqual([
    'first.jpg',
    'a.gltf',
    'b.gltf',
    'last.jpg',
  ]);
  expect(onProgress).toHaveBeenLastCalledWith({done: 5, total: 5});

  await sweepStrayFiles();
  expect(references.flatMap(db.storedPathsOf).sort()).toEqual(
    storedFiles().sort(),
  );
  expect(storedFiles()).toHaveLength(6);
  expect(await textAt(references[2].sideFiles[0].uri)).toBe('png');
  expect(disk.readdirSync(TemporaryDirectoryPath)).toEqual([]);
});

test('a kill before the row is added leaves none of the files', async () => {
  const hold = holdAt('bust.obj');
  importFiles(bust());
  await hold.reached;
  expect(storedFiles()).toHaveLength(3);

  await sweepStrayFiles();
  expect(storedFiles()).toEqual([]);
  expect(await namesIn({})).toEqual([]);
});

test('a cancel leaves none of the files', async () => {
  const hold = holdAt('bust.obj');
  const controller = new AbortController();
  const importing = importFiles(bust(), {signal: controller.signal});
  await hold.reached;
  controller.abort();
  expect(await importing).toEqual({added: [], skipped: []});
  expect(storedFiles()).toEqual([]);
  // Only the note that makes the next start check the thumbnails.
  expect(await db.listStrayFiles()).toEqual([
    expect.stringContaining('/pending-'),
  ]);
});

test('the textures of a model that fails are imported as pictures', async () => {
  const {skipped} = await importFiles([
    fileOf('bust.fbx', 'unreadable skin.png'),
    fileOf('skin.png', 'png'),
  ]);
  expect(skipped).toMatchObject([{name: 'bust.fbx', code: 'unreadable'}]);
  expect(await namesIn({})).toEqual(['skin.png']);
  expect(storedFiles()).toHaveLength(1);
});

test('side files count towards the limit, and are refused before they are copied', async () => {
  const {skipped} = await importFiles([
    {...fileOf('city.gltf', 'gltf city.bin'), size: 300e6},
    {...fileOf('city.bin', 'unsupported'), size: 300e6},
  ]);
  expect(skipped[0]).toMatchObject({code: 'too-large', details: {max: 500e6}});
  expect(storedFiles()).toEqual([]);
});
