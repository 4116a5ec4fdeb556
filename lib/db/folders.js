import {query, transaction} from './connection';
import {newId} from './ids';
import {cleanName, foldName, MAX_NAME_LENGTH, sortName} from './names';

/** Every folder with its `depth`, each followed by its subfolders. */
export const listFolders = () =>
  query(
    `WITH RECURSIVE tree AS (
      SELECT id, name, parentId, sortName, 0 AS depth
      FROM visible_folder WHERE parentId IS NULL
      UNION ALL
      SELECT child.id, child.name, child.parentId, child.sortName, depth + 1
      FROM visible_folder child JOIN tree ON child.parentId = tree.id
      ORDER BY 5 DESC, 4
    )
    SELECT id, name, parentId, depth FROM tree`,
  );

async function findOrCreate(tx, parentId, name) {
  const siblings = await tx.query(
    'SELECT id, name FROM visible_folder WHERE parentId IS ?',
    [parentId],
  );
  const existing = siblings.find(
    (other) => foldName(other.name) === foldName(name),
  );
  if (existing) return existing.id;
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
