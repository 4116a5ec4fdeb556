import disk from 'node:fs';
import {MainBundlePath} from '@dr.pogodin/react-native-fs';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import {PaperProvider} from 'react-native-paper';
import {mounted} from 'react-native-webview';

import {LightboxContext} from '../../lib/lightbox/context';
import {createSlots, useSlot} from '../../lib/lightbox/slots';
import ModelViewer from '../../lib/lightbox/viewers/model/ModelViewer';
import model3d from '../../lib/lightbox/viewers/model/strings.json';
import {libraryFolder, urlOf, writeBase64} from '../../lib/platform/files';
import ui from '../../lib/ui/strings.json';
import {darkTheme} from '../../lib/ui/theme';

i18next.use(initReactI18next).init({
  lng: 'en',
  initAsync: false,
  resources: {en: {ui, lightbox: {model3d}}},
});

jest.setTimeout(60000);
const eventually = (check) => waitFor(check, {timeout: 20000});

const reference = {
  fileName: 'bust.obj',
  format: 'obj',
  uri: 'originals/a.obj',
  sideFiles: [{name: '"</script>".mtl', uri: 'originals/a.side-1'}],
};
const lightbox = {
  reference,
  look: {surround: 'blackSurround'},
  run: jest.fn(),
  slots: createSlots(),
  viewerCommands: {current: {}},
};

const pageMounted = () => eventually(() => expect(mounted).toHaveLength(1));
const Bar = () => useSlot('bar');
const say = (message) =>
  act(async () =>
    mounted[0].props.onMessage({nativeEvent: {data: JSON.stringify(message)}}),
  );

async function hear() {
  await eventually(() => expect(mounted[0].posted).not.toHaveLength(0));
  return JSON.parse(mounted[0].posted.shift());
}

/** Plays a page that has loaded. Resolves to the app's first call. */
async function loadPage() {
  await pageMounted();
  await say({type: 'ready'});
  return hear();
}

beforeEach(async () => {
  // Only iOS has a bundle folder, and copies the pages out of it.
  const folders = MainBundlePath
    ? [`${MainBundlePath}/media`, `${libraryFolder}/engine`]
    : [];
  folders.forEach((folder) => {
    disk.mkdirSync(folder, {recursive: true});
    disk.writeFileSync(`${folder}/build-id.txt`, 'same');
  });
  await writeBase64(reference.uri, 'AAAA');
  await writeBase64(reference.sideFiles[0].uri, 'AAAA');
  render(
    <PaperProvider theme={darkTheme}>
      <LightboxContext value={lightbox}>
        <ModelViewer reference={reference} aids={{mirror: true}} />
        <Bar />
      </LightboxContext>
    </PaperProvider>,
  );
  await pageMounted();
});

test('the WebView has the surround as its ground, gets only the model’s files, and goes nowhere', async () => {
  const {method, args} = await loadPage();
  const {props} = mounted[0];
  expect(props.style.backgroundColor).toBe('#000000');
  expect(props.onShouldStartLoadWithRequest({url: props.source.uri})).toBe(
    true,
  );
  expect(
    props.onShouldStartLoadWithRequest({url: 'https://example.com/model.html'}),
  ).toBe(false);
  expect(method).toBe('open');
  expect(args).toEqual({
    format: 'obj',
    url: await urlOf(reference.uri),
    sideFiles: [
      {name: '"</script>".mtl', url: await urlOf('originals/a.side-1')},
    ],
    look: {ground: '#000000', mirror: true},
  });
});

test('the bar works once the model is drawn, and a tap reaches the lightbox', async () => {
  const {id} = await loadPage();
  const reset = () => screen.getByRole('button', {name: 'Reset camera'});
  expect(reset()).toBeDisabled();
  await say({type: 'result', id, value: {missingFiles: []}});
  expect((await hear()).args.name).toBe('setLook');
  fireEvent.press(reset());
  expect((await hear()).args.name).toBe('reset');

  await say({type: 'call', id: 1, method: 'tap'});
  expect(lightbox.run).toHaveBeenCalledWith('toggleControls');
});

test.each(['onRenderProcessGone', 'onContentProcessDidTerminate'])(
  'after %s it says so, and tries again only when asked',
  async (event) => {
    await loadPage();
    await act(async () => mounted[0].props[event]({}));
    expect(screen.getByText(/The 3D view stopped/)).toBeOnTheScreen();
    expect(mounted).toHaveLength(0);

    fireEvent.press(screen.getByRole('button', {name: 'Try again'}));
    expect((await loadPage()).method).toBe('open');
  },
);
