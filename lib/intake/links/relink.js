// What the user can do about links. Each opens a system prompt, so each is
// called from a press.
import {requestAccess} from '../../platform/linked-files';
import {checkLinks, inTurn} from './check-links';
import {getLinkStatus} from './link-status';
import {askForFolder, pickFilesToLink} from './places';
import {pointAt} from './point-at';
import {createSurvey, hashOf} from './survey';

/** Asks again for every place that waits. The browser may take them all at once. */
export async function allowLinkAccess() {
  for (const placeId of getLinkStatus().awaiting) {
    await requestAccess(placeId).catch(() => {});
  }
  await checkLinks();
}

/** Asks for a folder and looks for all links in it. False when cancelled. */
export async function searchFolderForLinks(nearUri) {
  const shown = await askForFolder(nearUri);
  if (shown) await checkLinks({gather: true, shown});
  return Boolean(shown);
}

/** Asks for one file. Resolves to `{file, same}`, or to null when cancelled. */
export async function pickFileFor({contentHash}) {
  const [file] = (await pickFilesToLink()) ?? [];
  return file ? {file, same: (await hashOf(file)) === contentHash} : null;
}

/** Makes `file` the reference's own. Rejects when it can't be read. */
export async function relinkTo(reference, file) {
  await inTurn(() => pointAt(reference, file, createSurvey()));
  await checkLinks({gather: true});
}
