import {newId} from '../../db';
import {grantFiles, grantFolder} from '../../platform/link-pickers';
import {isFolderPlace, placeIdOf, placeOfLink} from '../../platform/link-uri';
import {forgetPlace, listPlaces, savePlace} from '../../platform/linked-files';
import {createSurvey} from './survey';

// Their files may still be on their way into the library.
const grantedInThisRun = new Set();

async function keep(kind, grant) {
  const placeId = placeIdOf(kind, newId());
  grantedInThisRun.add(placeId);
  await savePlace(placeId, grant);
  return placeId;
}

/** Asks for files. Resolves to sources that link, or to null when cancelled. */
export async function pickFilesToLink() {
  const survey = createSurvey();
  const sources = [];
  for (const grant of await grantFiles()) {
    if (grant.refused) sources.push({name: grant.name, refused: true});
    else sources.push(...(await survey.filesIn(await keep('file', grant))));
  }
  return sources.length > 0 ? sources : null;
}

/** Asks for a folder. Resolves to its place, or to null when cancelled. */
export async function askForFolder(nearUri) {
  const grant = await grantFolder(nearUri);
  if (grant?.refused) throw new Error('No lasting access to the folder');
  return grant && keep('folder', grant);
}

/** As `pickFilesToLink`, for all that a folder holds. */
export async function pickFolderToLink() {
  const placeId = await askForFolder();
  return placeId && createSurvey().filesIn(placeId);
}

export const placesOf = (links) =>
  new Set(
    links.flatMap((link) =>
      [link, ...link.sideFiles].map(({uri}) => placeOfLink(uri)),
    ),
  );

/** Lets go of single files that no link uses. Folders stay, to be searched. */
export async function forgetUnusedPlaces(used) {
  for (const placeId of await listPlaces()) {
    if (
      !isFolderPlace(placeId) &&
      !used.has(placeId) &&
      !grantedInThisRun.has(placeId)
    ) {
      await forgetPlace(placeId).catch(() => {});
    }
  }
}
