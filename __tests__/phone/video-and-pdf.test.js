import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {seeks} from 'react-native-video';

import '../../lib/app/translations';
import {
  addReferences,
  createFolder,
  getReferences,
  listSavedFrom,
  updateReferences,
} from '../../lib/db';
import {LightboxContext} from '../../lib/lightbox/context';
import {createSlots, useSlot} from '../../lib/lightbox/slots';
import {createCamera} from '../../lib/lightbox/stage/camera';
import {viewerOf} from '../../lib/lightbox/viewers';
import {ImageDecoder, MediaError} from '../../lib/media';
import {FITTED} from '../../lib/picture';
import {libraryFolder, writeBytes} from '../../lib/platform/files';
import DarkScope from '../../lib/ui/DarkScope';
import {resetPhone, storedFiles} from '../support/intake';

const PATIENT = {timeout: 30_000};
const SIZE = {width: 390, height: 844};
const METRICS = {
  frame: {x: 0, y: 0, ...SIZE},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};
const CLIP = {first: 0, count: 4, times: [0, 1, 3, 4], end: 6, drawable: true};
const LOADED = {duration: 6, naturalSize: {width: 640, height: 360}};
const BOOK = {first: 1, count: 12, drawable: true};

function Slots() {
  return (
    <>
      {useSlot('bar')}
      {useSlot('overlay')?.({})}
    </>
  );
}

async function show(kind, format, changes = {}, aids = {}) {
  const uri = `originals/a.${format}`;
  await writeBytes(uri, Buffer.from(format));
  const file = {kind, format, uri, bytes: 3, contentHash: kind, codec: 'AV1'};
  await addReferences([
    {...file, id: 'a', storage: 'copied', fileName: `walk.${format}`},
  ]);
  await updateReferences(['a'], {note: '', ...changes});
  const [reference] = await getReferences(['a']);
  const {Viewer} = viewerOf(reference);
  const slots = createSlots();
  const lightbox = {reference, slots, viewerCommands: {}, setContentSize() {}};
  const view = {stage: SIZE, fit: SIZE, camera: createCamera(FITTED), aids};
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <DarkScope>
        <LightboxContext value={lightbox}>
          <Viewer {...view} reference={reference} />
          <Slots />
        </LightboxContext>
      </DarkScope>
    </SafeAreaProvider>,
  );
}

const shown = (text) => screen.findByText(text, {}, PATIENT);
const native = (type) => waitFor(() => screen.UNSAFE_getByType(type), PATIENT);
const emit = async (type, event, data) => {
  const {props} = await native(type);
  await act(async () => props[event](data));
};
async function press(name) {
  const button = await screen.findByRole('button', {name}, PATIENT);
  await act(async () => fireEvent.press(button));
}

beforeEach(async () => {
  await resetPhone();
  seeks.length = 0;
  const answers = {
    openSequence: async () => CLIP,
    closeSequence: async () => {},
    still: async () => ({url: 'data:image/jpeg;base64,', ...SIZE}),
    saveStill: (path, number, to) =>
      writeBytes(to, Buffer.from(`png ${number}`)),
    thumbnail: () => new Promise(() => {}),
    preview: () => new Promise(() => {}),
  };
  Object.entries(answers).forEach(([name, answer]) =>
    jest.spyOn(ImageDecoder, name).mockImplementation(answer),
  );
});

test('the bar follows the player, and a pause seeks to the middle of its frame', async () => {
  await show('video', 'mov');
  await emit('Video', 'onLoad', LOADED);
  expect((await native('Video')).props).toMatchObject({
    source: {uri: `file://${encodeURI(libraryFolder)}/originals/a.mov`},
    paused: true,
  });
  await press('Play');
  await emit('Video', 'onProgress', {currentTime: 1.2});
  await press('Pause');
  await shown('Frame 1');
  await waitFor(() => expect(seeks).toEqual([2]), PATIENT);

  // A report that was already on its way moves nothing.
  await emit('Video', 'onProgress', {currentTime: 4.1});
  await press('Next frame');
  await screen.findByTestId('still-2', {}, PATIENT);
  await press('Play');
  expect(seeks).toEqual([2, 3.5]);
});

test('the end stops a clip unless it loops, and Play starts it again', async () => {
  await show('video', 'mp4');
  await emit('Video', 'onLoad', LOADED);
  await press('Loop');
  await press('Play');
  await emit('Video', 'onEnd');
  expect((await native('Video')).props).toMatchObject({
    repeat: true,
    paused: false,
  });
  await press('Loop');
  await emit('Video', 'onEnd');
  await shown('Frame 3');
  await press('Play');
  expect(seeks.at(-1)).toBe(0.5);
});

test('a clip that only the player can decode plays, and else names its codec', async () => {
  ImageDecoder.openSequence.mockResolvedValue({...CLIP, drawable: false});
  await show('video', 'mp4');
  await emit('Video', 'onLoad', LOADED);
  await press('Next frame');
  expect(seeks).toEqual([2]);
  expect(screen.getByRole('button', {name: 'Save frame'})).toBeDisabled();
  await emit('Video', 'onError', {error: {errorCode: '24003'}});
  await shown("This device can't play AV1 video");
});

test('a clip that loads with sound and no picture names its codec', async () => {
  ImageDecoder.openSequence.mockResolvedValue({...CLIP, drawable: false});
  await show('video', 'mp4');
  // ReactExoplayerView.videoLoaded, when no video track was selected.
  await emit('Video', 'onLoad', {
    ...LOADED,
    naturalSize: {width: 0, height: 0},
  });
  await shown("This device can't play AV1 video");
  expect(screen.UNSAFE_queryByType('Video')).toBeNull();
});

test('the player is mirrored, but never put under a filter', async () => {
  await show('video', 'mp4', {}, {mirror: true, grayscale: true});
  const style = StyleSheet.flatten((await native('Video')).props.style);
  expect(style.transform).toEqual([{scaleX: -1}]);
  expect(style.filter).toBeUndefined();
});

test("a saved frame has its parent, its number and its parent's folder", async () => {
  const folderId = await createFolder('Gait');
  await show('video', 'mp4', {folderId});
  await press('Next frame');
  await press('Save frame');
  await shown('Saved frame 1');
  expect(await listSavedFrom('a')).toMatchObject([
    {
      kind: 'image',
      fileName: 'walk frame 1.png',
      parentId: 'a',
      sourceFrame: 1,
      folderId,
    },
  ]);
  expect(storedFiles().filter((path) => /staging/.test(path))).toEqual([]);
});

test('a frame that does not fit on the disk says so', async () => {
  ImageDecoder.saveStill.mockRejectedValue(new MediaError('storage-full'));
  await show('video', 'mp4');
  await press('Save frame');
  await shown("Couldn't save this picture: storage is full.");
  expect(await listSavedFrom('a')).toEqual([]);
});

test('the reader gets the password and the page, and the engine outlasts it', async () => {
  ImageDecoder.openSequence.mockImplementation(async (path, {password}) => {
    if (password !== 'umber') throw new MediaError('password');
    return BOOK;
  });
  await show('pdf', 'pdf');
  const field = await screen.findByLabelText('Password', {}, PATIENT);
  expect(field.props).toMatchObject({
    secureTextEntry: true,
    keyboardAppearance: 'dark',
  });
  fireEvent.changeText(field, 'umber');
  await press('Unlock');
  await press('Next page');
  expect((await native('Pdf')).props).toMatchObject({
    page: 2,
    password: 'umber',
  });

  await emit('Pdf', 'onError', new Error('Load pdf failed.'));
  expect(screen.UNSAFE_queryByType('Pdf')).toBeNull();
  await screen.findByTestId('still-2', {}, PATIENT);
  await act(async () => screen.unmount());
  expect(ImageDecoder.closeSequence).toHaveBeenCalled();
});
