import {configureStore} from '@reduxjs/toolkit';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {makeMutable} from 'react-native-reanimated';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import sharp from 'sharp';

import '../../lib/app/translations';
import {getReference} from '../../lib/db';
import {EditorScreen} from '../../lib/editor';
import {lightboxSlice} from '../../lib/lightbox/preferences';
import {PictureView} from '../../lib/picture';
import {beginImage} from '../../lib/picture/skia/surface';
import * as platform from '../../lib/platform/skia';
import {lightTheme} from '../../lib/ui/theme';
import ThemeScope from '../../lib/ui/ThemeScope';
import {addReference, openEmptyLibrary} from '../support/library';
import {
  decodeWithSharp,
  paintPng,
  pixelsOf,
  storeReference,
} from '../support/skia-pictures';

const PATIENT = {timeout: 30_000};
const SIZE = {width: 60, height: 60};
const RED = [255, 0, 0];
const BLUE = [0, 0, 255];
const METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

let drawings;
beforeEach(() => {
  decodeWithSharp();
  drawings = [];
  jest.spyOn(platform, 'showPicture').mockImplementation((view, picture) => {
    const {canvas, finish} = beginImage(SIZE);
    canvas.drawPicture(picture);
    drawings.push(finish().encodeToBytes());
  });
});

const colorIn = async (drawing) => (await pixelsOf(drawing)).at(30, 10);

const show = (children) =>
  render(
    <Provider
      store={configureStore({reducer: {lightbox: lightboxSlice.reducer}})}>
      <SafeAreaProvider initialMetrics={METRICS}>
        <ThemeScope theme={lightTheme}>{children}</ThemeScope>
      </SafeAreaProvider>
    </Provider>,
  );

test('a screen reader turns, crops, adjusts and saves in the Editor', async () => {
  await openEmptyLibrary();
  const halves = await paintPng(40, 40, (x) => (x < 20 ? RED : BLUE));
  const stored = await storeReference(halves);
  await addReference(stored.fileName, stored);
  const navigation = {goBack: jest.fn()};
  show(<EditorScreen navigation={navigation} route={{params: stored}} />);
  fireEvent(await screen.findByTestId('workspace', {}, PATIENT), 'layout', {
    nativeEvent: {layout: {width: 108, height: 108}},
  });
  const press = (name) =>
    act(async () => fireEvent.press(screen.getByRole('button', {name})));
  const increase = (name) =>
    fireEvent(screen.getByLabelText(name), 'accessibilityAction', {
      nativeEvent: {actionName: 'increment'},
    });

  await press('Rotate left');
  await waitFor(
    async () => expect(await colorIn(drawings.at(-1))).toEqual([...BLUE, 255]),
    PATIENT,
  );
  increase('Crop top');
  increase('Pixelate');
  await press('Save');
  await waitFor(() => expect(navigation.goBack).toHaveBeenCalled(), PATIENT);
  screen.unmount();
  expect((await getReference(stored.id)).editRecipe).toMatchObject({
    crop: {x: expect.closeTo(0), w: expect.closeTo(0.95), h: 1},
    rotation: 270,
    pixelate: 2,
  });
});

test.each(['gif', 'webp'])('Skia plays an edited %s', async (format) => {
  const frames = [RED, BLUE].map((color) =>
    paintPng(8, 8, (x) => (x < 4 ? color : [0, 0, 0])),
  );
  const bytes = await sharp(await Promise.all(frames), {join: {animated: true}})
    .toFormat(format, {delay: [40, 40], loop: 0, lossless: true})
    .toBuffer();
  const reference = await storeReference(bytes, {
    animated: true,
    editRecipe: {rotation: 90},
  });
  const camera = {x: makeMutable(0), y: makeMutable(0), zoom: makeMutable(1)};
  show(<PictureView stage={SIZE} fit={SIZE} {...{reference, camera}} />);

  await waitFor(async () => {
    const colors = await Promise.all(drawings.map(colorIn));
    const names = colors.map(([red]) => (red > 200 ? 'red' : 'blue'));
    expect(names.join()).toContain('blue,red,blue');
  }, PATIENT);
  screen.unmount();
});
