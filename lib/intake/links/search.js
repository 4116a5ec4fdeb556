import {isSameFile} from '../../platform/linked-files';
import {groupBy, once} from '../../basics/collections';
import {hashOf} from './survey';

const bySize = (files) => groupBy(files, ({size}) => size);

// Providers round dates differently, and asking the system costs more than this.
const ofSameAge = (file, others = []) =>
  others.filter(({modified}) => Math.abs(modified - file.modified) < 1000);

async function isAmong(file, others) {
  for (const other of ofSameAge(file, others)) {
    if (await isSameFile(file, other)) return true;
  }
  return false;
}

/** Looks through `folders`. `taken` are the files that other links are at. */
export async function createSearch(survey, folders, taken) {
  const found = [];
  for (const placeId of folders) found.push(await survey.filesIn(placeId));
  const files = bySize(found.flat().filter(({unreadable}) => !unreadable));
  const takenFiles = bySize(taken);
  const takenUris = new Set(taken.map(({link}) => link));

  const freeByHash = once(async (size) => {
    const hashes = new Map();
    for (const file of files.get(size) ?? []) {
      if (!takenUris.has(file.link)) hashes.set(file, await hashOf(file));
    }
    return groupBy([...hashes.keys()], (file) => hashes.get(file));
  });

  return {
    /** The distinct files with a link's bytes: by size, and only then by hash. */
    async matchesOf({bytes, contentHash}) {
      const matches = [];
      for (const file of (await freeByHash(bytes)).get(contentHash) ?? []) {
        const others = [...matches, ...(takenFiles.get(bytes) ?? [])];
        if (!(await isAmong(file, others))) matches.push(file);
      }
      return matches;
    },

    /** A file that was picked alone, as one of the folders lists it. */
    async homeOf(alone, {contentHash}) {
      const homes = [];
      for (const file of ofSameAge(alone, files.get(alone.size))) {
        const fits =
          (await isSameFile(alone, file)) &&
          !(await isAmong(file, homes)) &&
          (await hashOf(file)) === contentHash;
        if (fits) homes.push(file);
      }
      const named = homes.filter(({name}) => name === alone.name);
      return [homes, named].find(({length}) => length === 1)?.[0];
    },
  };
}
