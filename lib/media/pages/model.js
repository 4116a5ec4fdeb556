// The 3D viewer, in a frame in the browser and in a WebView on the phone.
import {connectToApp} from '../engine/connect-to-app';
import {loadBundle} from '../engine/load-bundle';

const TAP_SLOP = 8;

function onTap(listener) {
  let start = null;
  const listen = (type, handle) => window.addEventListener(type, handle, true);
  listen('pointerdown', (event) => {
    start = event.isPrimary && event.button === 0 ? event : null;
  });
  listen('pointermove', ({clientX, clientY}) => {
    const moved =
      start && Math.hypot(clientX - start.clientX, clientY - start.clientY);
    if (moved > TAP_SLOP) start = null;
  });
  listen('pointerup', () => {
    if (start) listener();
    start = null;
  });
}

// A press would move the keyboard's focus into the frame, away from the app's keys.
window.addEventListener('mousedown', (event) => event.preventDefault());

connectToApp((ask) => {
  let viewer;
  onTap(() => ask('tap'));
  return {
    async open(model) {
      viewer = await (await loadBundle('model')).openViewer(model);
      return {missingFiles: viewer.missingFiles};
    },
    command: ({name, args}) => viewer.commands[name](args),
  };
});
