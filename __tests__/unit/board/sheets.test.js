import fs from 'node:fs';

import {Skia} from '@shopify/react-native-skia';
import {waitFor} from '@testing-library/react-native';

import {centreOf} from '../../../lib/board/geometry';
import {planSheets, sheetFolder} from '../../../lib/board/render/sheet-plan';
import {
  addReferencesToBoard,
  createBoard,
  getReference,
  trashReferences,
} from '../../../lib/db';
import {purgeReferences} from '../../../lib/intake';
import {ImageDecoder} from '../../../lib/media';
import {peekImage} from '../../../lib/picture/skia-images';
import {acquireUrl} from '../../../lib/picture/urls';
import {
  namesIn,
  readBytes,
  remove,
  writeBase64,
} from '../../../lib/platform/files';
import {openStage} from '../../support/board';
import {showStage} from '../../support/board-screen';
import {addReference, openEmptyLibrary} from '../../support/library';

// A thumbnail is one colour, which its content hash names.
jest.mock('../../../lib/picture/urls', () => ({acquireUrl: jest.fn()}));
jest.setTimeout(120_000);

const COLOURS = ['c82828', '28a03c', '283cc8'];
const eventually = (check) => waitFor(check, {timeout: 30_000});

function thumbnailUrl({contentHash}) {
  const surface = Skia.Surface.Make(400, 300);
  surface.getCanvas().clear(Skia.Color(`#${contentHash}`));
  return `data:image/png;base64,${surface.makeImageSnapshot().encodeToBase64()}`;
}

// The engine's own packing is tested in Chromium.
async function packSheet({tiles, width, height}, outPath) {
  const surface = Skia.Surface.Make(width, height);
  const paint = Skia.Paint();
  for (const {path, rect} of tiles) {
    paint.setColor(Skia.Color(`#${/(\w+)\.img$/.exec(path)[1]}`));
    surface.getCanvas().drawRect(rect, paint);
  }
  await writeBase64(outPath, surface.makeImageSnapshot().encodeToBase64());
}

describe('on a board', () => {
  let boardId;
  let ids;
  const sheetNames = () => namesIn(sheetFolder(boardId));
  const expectOneSheet = async () => expect(await sheetNames()).toHaveLength(1);

  /** Opens the board until it shows these colours, then until `done`. */
  async function visit(expected, done = async () => {}) {
    acquireUrl.mockClear();
    ImageDecoder.packSheet.mockClear();
    const stage = await openStage(boardId);
    stage.update({camera: {x: 0, y: 0, zoom: 0.15}});
    const screen = showStage(stage);
    const isShown = (colour, at) => {
      const found = screen.colourAt(centreOf(stage.items()[at])).slice(1);
      const wanted = Buffer.from(colour, 'hex');
      return Buffer.from(found, 'hex').every(
        (value, channel) => Math.abs(value - wanted[channel]) < 8,
      );
    };
    await screen.readReferences();
    await eventually(async () => {
      expect(COLOURS.filter(isShown)).toEqual(expected);
      await done();
    }).finally(screen.stop);
    return acquireUrl.mock.calls.length;
  }

  beforeEach(async () => {
    acquireUrl.mockImplementation((reference) => ({
      loading: Promise.resolve(thumbnailUrl(reference)),
      release() {},
    }));
    jest
      .spyOn(Skia.Data, 'fromURI')
      .mockImplementation(async (url) =>
        Skia.Data.fromBytes(fs.readFileSync(new URL(url))),
      );
    jest.spyOn(ImageDecoder, 'packSheet').mockImplementation(packSheet);
    await openEmptyLibrary();
    boardId = await createBoard('Colours');
    ids = [];
    for (const contentHash of COLOURS)
      ids.push(await addReference('a.jpg', {contentHash}));
    await addReferencesToBoard(boardId, ids);
    await visit(COLOURS, expectOneSheet);
  });

  test('closing frees the images, and reopening reads no thumbnail', async () => {
    expect(peekImage(await getReference(ids[0]), 64)).toBeUndefined();
    expect(await visit(COLOURS)).toBe(0);
    expect(ImageDecoder.packSheet).not.toHaveBeenCalled();
  });

  test('when no sheet can be made, the thumbnails are read', async () => {
    await remove(sheetFolder(boardId));
    ImageDecoder.packSheet.mockRejectedValue(new Error('A thumbnail is gone'));
    expect(await visit(COLOURS)).toBe(COLOURS.length);
  });

  test('a deleted reference leaves the sheets, and a purge removes them', async () => {
    const [first] = await sheetNames();
    await trashReferences([ids[0]]);
    await visit(COLOURS.slice(1), async () => {
      expect(await sheetNames()).toEqual([expect.not.stringContaining(first)]);
    });
    await purgeReferences([ids[0]]);
    expect(await sheetNames()).toEqual([]);
  });

  test('a damaged sheet is passed over and written again', async () => {
    const path = `${sheetFolder(boardId)}/${(await sheetNames())[0]}`;
    await writeBase64(path, 'AAAA');
    await visit(COLOURS, async () =>
      expect((await readBytes(path)).length).toBeGreaterThan(3),
    );
    expect(await visit(COLOURS)).toBe(0);
  });
});

test('2,000 pictures take few sheets, and an edit renames at most two', () => {
  const photos = Array.from({length: 2000}, (_, n) => ({
    contentHash: `photo${n}`,
    width: 4000,
    height: 3000,
  }));
  const namesOf = (all) => planSheets(all, 64).map(({name}) => name);
  const before = namesOf(photos);
  expect(before).toHaveLength(32);
  expect(namesOf([...photos].reverse())).toEqual(before);

  const edited = {...photos[0], editRecipe: {flipH: true}};
  const after = namesOf([edited, ...photos.slice(1)]);
  expect([1, 2]).toContain(after.filter((one) => !before.includes(one)).length);
});
