import {query, transaction} from './connection';
import {newId} from './ids';
import {LibraryError} from './library-error';
import {cleanName, foldName, MAX_NAME_LENGTH, sortName} from './names';

/** Selects the ids of the folder bound to it and of all the folders inside. */
export const folderTree = `WITH RECURSIVE tree (id) AS (
  VALUES (?) UNION SELECT folder.id FROM folder JOIN tree ON parentId = tree.id
) SELECT id FROM tree`;

/** Every folder with its `depth`, each followed by its subfolders. */
export const listFolders = () =>
  query(
    `WITH RECURSIVE tree AS (
      SELECT id, name, parentId, sortName, 0 AS depth, locked
      FROM visible_folder WHERE parentId IS NULL
      UNION ALL
      SELECT child.id, child.name, child.parentId, child.sortName, depth + 1, child.locked
      FROM visible_folder child JOIN tree ON child.parentId = tree.id
      ORDER BY 5 DESC, 4
    )
    SELECT id, name, parentId, depth, locked FROM tree`,
  );

async function findSibling(tx, parentId, name) {
  // An import into a locked folder carries on after the app has locked.
  const siblings = await tx.query(
    `SELECT id, name FROM folder WHERE parentId IS ?
    AND (id NOT IN concealed_folder OR parentId IN concealed_folder)`,
    [parentId],
  );
  return siblings.find((other) => foldName(other.name) === foldName(name))?.id;
}

async function findOrCreate(tx, parentId, name) {
  const existing = await findSibling(tx, parentId, name);
  if (existing) return existing;
  const id = newId();
  await tx.exec(
    'INSERT INTO folder (id, name, sortName, parentId) VALUES (?, ?, ?, ?)',
    [id, name, sortName(name), parentId],
  );
  return id;
}

/** Resolves to the id of the folder with this name, made if there is none. */
export const createFolder = (typedName, parentId = null) =>
  transaction(['library'], (tx) =>
    findOrCreate(tx, parentId, cleanName(typedName)),
  );

/** The same for a path of folders from a disk, whose names are made to fit. */
export const ensureFolderPath = (parentId, names) =>
  transaction(['library'], async (tx) => {
    let id = parentId ?? null;
    for (const name of names.filter((part) => part.trim())) {
      const fitted = [...name.normalize('NFC').trim()]
        .slice(0, MAX_NAME_LENGTH)
        .join('');
      id = await findOrCreate(tx, id, cleanName(fitted));
    }
    return id;
  });

const changeFolder = (id, change) =>
  transaction(['library'], async (tx) => {
    const [folder] = await tx.query('SELECT * FROM folder WHERE id = ?', [id]);
    await change(tx, folder);
  });

async function refuseTwin(tx, {id, parentId, name}) {
  if (((await findSibling(tx, parentId, name)) ?? id) !== id)
    throw new LibraryError('name-taken');
}

/** Whether this folder, or one that it is in, is locked. */
async function isUnderLock(tx, id) {
  const [{locked}] = await tx.query(
    `WITH RECURSIVE line AS (
      SELECT parentId, locked FROM folder WHERE id = ?
      UNION ALL SELECT folder.parentId, folder.locked FROM folder JOIN line ON id = line.parentId
    ) SELECT max(locked) AS locked FROM line`,
    [id],
  );
  return Boolean(locked);
}

const wouldUnlock = async (tx, id, newParentId) =>
  (await isUnderLock(tx, id)) && !(await isUnderLock(tx, newParentId));

export const renameFolder = (id, typedName) =>
  changeFolder(id, async (tx, folder) => {
    const name = cleanName(typedName);
    await refuseTwin(tx, {...folder, name});
    await tx.exec('UPDATE folder SET name = ?, sortName = ? WHERE id = ?', [
      name,
      sortName(name),
      id,
    ]);
  });

/** A folder that leaves a locked one takes a lock of its own. */
export const moveFolder = (id, parentId) =>
  changeFolder(id, async (tx, folder) => {
    const inside = await tx.query(`${folderTree} WHERE id = ?`, [id, parentId]);
    if (inside.length > 0) throw new LibraryError('folder-in-itself');
    await refuseTwin(tx, {...folder, parentId});
    await tx.exec(
      'UPDATE folder SET parentId = ?, locked = locked OR ? WHERE id = ?',
      [parentId, Number(await wouldUnlock(tx, id, parentId)), id],
    );
  });

/**
 * What the folder held moves up a level. So that nothing is unlocked by that, a
 * locked folder's subfolders become locked and its references hidden.
 */
export const deleteFolder = (id) =>
  changeFolder(id, async (tx, {parentId}) => {
    const params = [parentId, Number(await wouldUnlock(tx, id, parentId)), id];
    await tx.exec(
      'UPDATE folder SET parentId = ?, locked = locked OR ? WHERE parentId = ?',
      params,
    );
    await tx.exec(
      'UPDATE reference SET folderId = ?, hidden = hidden OR ? WHERE folderId = ?',
      params,
    );
    await tx.exec('DELETE FROM folder WHERE id = ?', [id]);
  });
