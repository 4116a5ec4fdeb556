import {padNumbers} from '../basics/digits';

// Such as .git and the bins of deleted files.
const SYSTEM_FOLDER = /^(\.|\$RECYCLE\.BIN$|System Volume Information$)/;

export const isSystemFolder = (name) => SYSTEM_FOLDER.test(name);

const sortKey = ({name}) => padNumbers(name.toLowerCase());

const inNameOrder = (entries) =>
  entries
    .map((entry) => [sortKey(entry), entry])
    .sort(([a], [b]) => Number(a > b) - Number(a < b))
    .map(([, entry]) => entry);

/**
 * Every file below a folder as a source, with the `folders` above it.
 * `list(folder)` resolves to its entries.
 */
export async function readTree(folder, list, above = []) {
  const entries = await list(folder).catch(() => null);
  // It is listed with the skipped files, and the rest go on.
  if (!entries) return [{name: folder.name, unreadable: true, folders: above}];
  const folders = [...above, folder.name];
  const parts = [];
  for (const entry of inNameOrder(entries)) {
    if (!entry.isFolder) parts.push({...entry, folders});
    else if (!isSystemFolder(entry.name)) {
      parts.push(await readTree(entry, list, folders));
    }
  }
  return parts.flat();
}
