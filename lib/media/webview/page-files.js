import {hash, stat} from '@dr.pogodin/react-native-fs';
import {FileSystem} from 'react-native-file-access';

import {fileUrl} from '../../platform/file-url';
import {
  appendBase64,
  exists,
  readablePath,
  writeBase64,
} from '../../platform/files';
import {reportFullDisk} from '../full-disk';
import {unreadable} from '../media-error';

// The page decodes files from anywhere, so it is held to the library folder,
// and to reading linked files.
function checked(path) {
  if (path.split('/').includes('..')) {
    throw unreadable('The path leaves the library folder');
  }
  return path;
}

const absolute = (path) => readablePath(checked(path));

/**
 * What one page may ask of the app. Bytes stay base64 between the native module
 * and the page, so that the app's thread never loops over them.
 */
export function createPageFiles() {
  const unfinished = new Map();

  return {
    async stat({path}) {
      const file = await absolute(path);
      const {size, mtime} = await stat(file);
      return {size, modified: Number(mtime), url: fileUrl(file)};
    },

    exists: ({path}) => exists(checked(path)),

    // react-native-fs takes no offset past 2 GiB on Android.
    read: async ({path, start, end}) =>
      FileSystem.readFileChunk(
        await absolute(path),
        start,
        end - start,
        'base64',
      ),

    hash: async ({path}) => hash(await absolute(path), 'sha256'),

    append: ({path, base64}) =>
      appendBase64(checked(path), base64).catch(reportFullDisk),

    /** Nothing reaches the disk before the last chunk has arrived. */
    async write({ticket, path, base64, last}) {
      const text = (unfinished.get(ticket) ?? '') + base64;
      if (last) {
        unfinished.delete(ticket);
        await writeBase64(checked(path), text).catch(reportFullDisk);
      } else {
        unfinished.set(ticket, text);
      }
    },
  };
}
