import {Skia} from '@shopify/react-native-skia';
import {waitFor} from '@testing-library/react-native';

import {
  addReferencesToBoard,
  createBoard,
  restoreReferences,
  trashReferences,
} from '../../../lib/db';
import {ImageDecoder} from '../../../lib/media';
import {acquireImage, peekImage} from '../../../lib/picture/skia-images';
import {TEXTURE_BUDGET, textureBytes} from '../../../lib/picture/texture-sizes';
import {openStage} from '../../support/board';
import {colors, showStage} from '../../support/board-screen';
import {addReference, openEmptyLibrary} from '../../support/library';

jest.mock('../../../lib/picture/urls', () => ({
  acquireUrl: ({contentHash}) => ({
    loading: Promise.resolve(contentHash),
    release() {},
  }),
}));

const RED = '#c82828';
const PATIENT = {timeout: 30_000};

beforeAll(() => {
  jest
    .spyOn(ImageDecoder, 'packSheet')
    .mockRejectedValue(new Error('No engine'));
  const surface = Skia.Surface.Make(400, 300);
  surface.getCanvas().clear(Skia.Color(RED));
  const png = surface.makeImageSnapshot().encodeToBytes();
  jest
    .spyOn(Skia.Data, 'fromURI')
    .mockImplementation(async (url) =>
      Skia.Data.fromBytes(url === 'damaged' ? png.slice(0, 9) : png),
    );
});

test('a deleted reference draws as a placeholder, and as itself once restored', async () => {
  await openEmptyLibrary();
  const boardId = await createBoard('Hands');
  const ids = [await addReference('a.jpg')];
  await addReferencesToBoard(boardId, ids);
  const screen = showStage(await openStage(boardId));
  const colour = () => screen.colourAt({x: -140, y: -100});

  for (const [change, expected] of [
    [restoreReferences, RED],
    [trashReferences, colors.divider],
    [restoreReferences, RED],
  ]) {
    await change(ids);
    await screen.readReferences();
    await waitFor(() => expect(colour()).toBe(expected), PATIENT);
  }
  screen.stop();
});

test('over the budget, the longest unused images go and a held one stays', async () => {
  const photos = Array.from({length: 20}, (_, n) => ({
    contentHash: `photo-${n}`,
    width: 4000,
    height: 3000,
  }));
  const held = acquireImage(photos[0], 'preview');
  for (const photo of photos) {
    const {loading, release} = acquireImage(photo, 'preview');
    await loading;
    release();
  }
  const kept = photos.filter((photo) => peekImage(photo, 'preview'));
  const room = Math.floor(TEXTURE_BUDGET / textureBytes(photos[0], 'preview'));
  expect(kept).toEqual([photos[0], ...photos.slice(1 - room)]);
  held.release();
});

test('a damaged picture is refused, and the next one still loads', async () => {
  await expect(
    acquireImage({contentHash: 'damaged'}, 64).loading,
  ).rejects.toThrow('could not decode');
  const image = await acquireImage({contentHash: 'sound'}, 64).loading;
  expect([image.width(), image.height()]).toEqual([64, 48]);
});
