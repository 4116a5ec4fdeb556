import {hashLink} from '../../media';
import {
  isFolderPlace,
  linkUri,
  parentOfLink,
  parseLink,
} from '../../platform/link-uri';
import {listLinkedFolder, nameOfPlace} from '../../platform/linked-files';
import {readTree} from '../../platform/read-tree';
import {once} from '../../basics/collections';

// So that a file of the same size as a missing one is not hashed at each check.
const hashes = new Map();

/** A listed file's SHA-256, or null when it can't be read. */
export async function hashOf({link, size, modified}) {
  const key = `${size} ${modified} ${link}`;
  if (!hashes.has(key)) {
    const hash = await hashLink(link).catch(() => null);
    if (!hash) return null;
    hashes.set(key, hash);
  }
  return hashes.get(key);
}

/** One look at the granted places, in which no folder is listed twice. */
export function createSurvey() {
  const list = once(async (uri) => {
    const {placeId, names} = parseLink(uri);
    // From the top, since on iOS a granted folder may itself have moved.
    if (names.length > 0) await list(parentOfLink(uri));
    const entries = await listLinkedFolder(uri);
    const folders = isFolderPlace(placeId)
      ? [await nameOfPlace(placeId), ...names]
      : [];
    return new Map(
      entries.map((entry) => {
        const link = linkUri(placeId, [
          ...names,
          entry.grantedAs ?? entry.name,
        ]);
        return [link, {...entry, link, folders}];
      }),
    );
  });
  const entriesOf = async ({link}) => [...(await list(link)).values()];

  return {
    /** The source at a link's uri, or null when there is none to read. */
    async fileAt(uri) {
      const folder = await list(parentOfLink(uri)).catch(() => null);
      const file = folder?.get(uri);
      return file && !file.isFolder && !file.unreadable ? file : null;
    },

    /** False for a folder that can't be opened, as on an unplugged drive. */
    reaches: (placeId) =>
      list(linkUri(placeId)).then(
        () => true,
        () => false,
      ),

    /** Every source in a place. */
    filesIn: once(async (placeId) => {
      const root = {
        link: linkUri(placeId),
        name: await nameOfPlace(placeId).catch(() => ''),
      };
      const files = await readTree(root, entriesOf);
      return isFolderPlace(placeId)
        ? files
        : files.map((file) => ({...file, folders: []}));
    }),
  };
}
