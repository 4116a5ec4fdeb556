import {replaceLinkedFile} from '../../db';
import {endLoan} from '../../platform/files';
import {placeOfLink} from '../../platform/link-uri';
import {createSideFileFinder} from '../match-side-file';
import {mayHaveSideFiles} from '../side-files';
import {takeLinked} from './take-linked';

// Beside the model first, and else where they were.
async function sideFileFinder({sideFiles = []}, file, survey) {
  const near = createSideFileFinder(
    await survey.filesIn(placeOfLink(file.link)),
  );
  const before = new Map();
  for (const {name, uri} of sideFiles) {
    await endLoan(uri);
    before.set(name, await survey.fileAt(uri));
  }
  return (name, model) => near(name, model) ?? before.get(name);
}

/** Inspects `file` afresh and makes it the link's. Rejects when it can't be read. */
export async function pointAt(link, file, survey) {
  const find =
    mayHaveSideFiles(file) && (await sideFileFinder(link, file, survey));
  await replaceLinkedFile(link.id, await takeLinked(file, {find}));
}
