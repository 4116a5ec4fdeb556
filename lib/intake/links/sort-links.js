import {hashOf} from './survey';

const isAsKnown = (file, {bytes, modified}) =>
  file?.size === bytes && file.modified === modified;

async function sidesAreAsKnown({sideFiles}, survey) {
  for (const side of sideFiles) {
    if (!isAsKnown(await survey.fileAt(side.uri), side)) return false;
  }
  return true;
}

/**
 * Sorts links by what is at their uris, into lists of `{link, file}`. Only a
 * file whose size or date has changed is hashed.
 */
export async function sortLinks(links, survey) {
  const sorted = {intact: [], touched: [], repainted: [], lost: []};
  const changed = [];
  for (const link of links) {
    const file = await survey.fileAt(link.uri);
    if (!file) sorted.lost.push({link});
    else if (!isAsKnown(file, link))
      changed.push({link, file, hash: await hashOf(file)});
    else if (
      file.name === link.fileName &&
      (await sidesAreAsKnown(link, survey))
    )
      sorted.intact.push({link, file});
    else sorted.touched.push({link, file});
  }

  // When files are renumbered, each name holds other bytes and none was repainted.
  const differing = changed.filter(({link, hash}) => hash !== link.contentHash);
  const sought = new Set(
    [...sorted.lost, ...differing].map(({link}) => link.contentHash),
  );
  const turnedUp = new Set(differing.map(({hash}) => hash));
  changed.forEach(({link, file, hash}) => {
    if (hash === link.contentHash) sorted.touched.push({link, file});
    else if (sought.has(hash) || turnedUp.has(link.contentHash))
      sorted.lost.push({link, file});
    else sorted.repainted.push({link, file});
  });
  return sorted;
}
