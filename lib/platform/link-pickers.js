// Files picked here are the user's own. Never hand one to the picker's
// keepLocalCopy, which moves it on iOS, and never mark one as `temporary`.
import {
  pick,
  pickDirectory,
  releaseSecureAccess,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';

import {duringSystemUi} from './away';
import {pathOfFileUrl} from './file-url';
import {listAddress} from './linked-files';
import {whenCancelled} from './picker-cancel';
import {readTree} from './read-tree';

const isIos = Platform.OS === 'ios';

export const canLink = true;

const nameIn = (uri) =>
  decodeURIComponent(uri).split(/[/:]/).filter(Boolean).pop();

function grantOf({uri, name, bookmark, bookmarkStatus}) {
  const address = isIos ? `bookmark://${bookmark}` : uri;
  return {
    name: name ?? nameIn(uri),
    address,
    refused: bookmarkStatus !== 'success',
  };
}

/** Resolves to grants for `savePlace`, none when cancelled. */
export async function grantFiles() {
  const files = await duringSystemUi(
    pick({
      mode: 'open',
      requestLongTermAccess: true,
      allowMultiSelection: true,
    }),
  ).catch(whenCancelled([]));
  // From here on they are opened through their bookmarks.
  if (isIos) await releaseSecureAccess(files.map(({uri}) => uri));
  return files.map(grantOf);
}

/** Resolves to a grant, or null when cancelled. */
export const grantFolder = () =>
  duringSystemUi(pickDirectory({requestLongTermAccess: true})).then(
    grantOf,
    whenCancelled(null),
  );

/** Resolves to the sources in a folder to be copied, or null when cancelled. */
export async function pickFolder() {
  const folder = await duringSystemUi(
    pickDirectory({requestLongTermAccess: false}),
  ).catch(whenCancelled(null));
  if (!folder) return null;
  const uri = isIos ? pathOfFileUrl(folder.uri) : folder.uri;
  return readTree({uri, name: nameIn(folder.uri)}, (entry) =>
    listAddress(entry.uri),
  );
}
