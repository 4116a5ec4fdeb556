import {
  copyFile,
  exists,
  MainBundlePath,
  moveFile,
  readFile,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';

import {fileUrl} from '../../platform/file-url';
import {libraryFolder, prepareStorage, remove} from '../../platform/files';

// An iOS WebView may read one folder only, so the pages are copied next to the
// files that they decode, whenever the app holds another build of them.
async function installPages() {
  const bundled = `${MainBundlePath}/media`;
  const installed = `${libraryFolder}/engine`;
  const buildOf = (folder) => readFile(`${folder}/build-id.txt`, 'utf8');
  const current =
    (await exists(`${installed}/build-id.txt`)) &&
    (await buildOf(installed)) === (await buildOf(bundled));
  if (!current) {
    await prepareStorage();
    await remove('engine');
    await remove('engine-partial');
    await copyFile(bundled, `${installed}-partial`);
    await moveFile(`${installed}-partial`, installed);
  }
  return installed;
}

let installing = null;

/** The address of a page that was built from lib/media/pages. */
export async function mediaPageUrl(name) {
  if (Platform.OS === 'android') {
    return `file:///android_asset/media/${name}`;
  }
  installing ??= installPages().catch((error) => {
    installing = null;
    throw error;
  });
  return fileUrl(`${await installing}/${name}`);
}
