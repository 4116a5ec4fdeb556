import fs from 'node:fs';
import {TemporaryDirectoryPath} from '@dr.pogodin/react-native-fs';

import {startLibrary} from '../../../lib/app/start-library';
import {query} from '../../../lib/db/connection';
import {exportLibrary, openBackup} from '../../../lib/intake';
import {afterSweep} from '../../../lib/intake/stray-files';
import {createChannel} from '../../../lib/media/channel';
import {createBridgeStorage} from '../../../lib/media/engine/bridge-storage';
import * as archive from '../../../lib/media/engine/bundles/archive';
import {openFile} from '../../../lib/media/engine/open-file';
import {pageLink} from '../../../lib/media/host';
import {MediaError} from '../../../lib/media/media-error';
import {libraryFolder} from '../../../lib/platform/files';
import {sha256} from '../../support/backups';
import {storedFiles} from '../../support/intake';

/** Plays the WebView: the engine's real zip jobs, over the real bridge. */
export function startEngine() {
  global.FileReader = class {
    async readAsDataURL(blob) {
      this.result = `,${Buffer.from(await blob.arrayBuffer()).toString('base64')}`;
      this.onload();
    }
  };
  let channel;
  const send = (message) =>
    pageLink.receive(JSON.stringify(message), (text) =>
      channel.receive(JSON.parse(text)),
    );
  const storage = createBridgeStorage((...call) => channel.call(...call));
  const contextOf = ({signal, stillWorking}) => ({
    ...storage,
    stillWorking,
    openFile: async (path) => openFile(await storage.open(path)),
    stopIfCancelled() {
      if (signal.aborted) throw new MediaError('cancelled');
    },
  });
  const jobs = Object.entries(archive).map(([name, job]) => [
    name,
    (args, call) => job(args, contextOf(call)),
  ]);
  channel = createChannel(send, Object.fromEntries(jobs));
  send({type: 'ready'});
}

export const onDisk = (path) => `${libraryFolder}/${path}`;

export async function exportedBytes(options) {
  const zip = await exportLibrary(options);
  const bytes = fs.readFileSync(onDisk(zip.path));
  await zip.discard();
  return bytes;
}

export async function startApp() {
  await startLibrary();
  await afterSweep();
}

/** Goes as far as the swap. The library then has to be started again. */
export async function swapIn(bytes, options) {
  const uri = `${TemporaryDirectoryPath}/picked.zip`;
  fs.writeFileSync(uri, bytes);
  const backup = await openBackup({uri, temporary: true});
  await backup.restore(options).finally(backup.discard);
}

export const restore = (bytes, options) =>
  swapIn(bytes, options).then(startApp);

/** Every row of every table, and the hash of every original. */
export async function everything() {
  const rows = {};
  const tables = await query(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'search_index_%' ORDER BY name",
  );
  for (const {name} of tables)
    rows[name] = await query(`SELECT * FROM ${name}`);
  const hashes = storedFiles()
    .filter((path) => path.startsWith('originals/'))
    .map((path) => [path, sha256(fs.readFileSync(onDisk(path)))]);
  return {rows, hashes};
}

/** Files that are neither originals nor markers. */
export const otherFiles = () =>
  storedFiles().filter((path) => !/^(originals|generations)\//.test(path));
