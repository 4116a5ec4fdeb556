import * as fs from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import {duringSystemUi} from './away';
import {fileUrl} from './file-url';
import {readablePath} from './files';
import {safeFileName} from './safe-file-name';

// Android lets other apps read only from the cache folder.
const OUTBOX = `${fs.CachesDirectoryPath}/outbox`;

/** Removes the copy of the file that was shared last. */
export async function clearOutbox() {
  if (await fs.exists(OUTBOX)) await fs.unlink(OUTBOX);
}

/** Offers a stored file to other apps under `name`. Cancelling is no error. */
export async function shareFile({path, name, mimeType}) {
  // The last copy goes only now: its receiver may read it after the sheet closes.
  await clearOutbox();
  await fs.mkdir(OUTBOX);
  const copy = `${OUTBOX}/${safeFileName(name)}`;
  await fs.copyFile(await readablePath(path), copy);
  await duringSystemUi(
    Share.open({
      url: fileUrl(copy),
      type: mimeType,
      failOnCancel: false,
    }),
  );
}
