// Times are milliseconds since 1970. Lists and objects are JSON text.
export default [
  `CREATE TABLE folder (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
    sortName TEXT NOT NULL,
    parentId TEXT REFERENCES folder (id),
    locked INTEGER NOT NULL DEFAULT 0
  )`,
  'CREATE INDEX folder_parent ON folder (parentId)',

  // seq follows the date added, and keys the search tables. hashHigh and hashLow
  // are the halves of perceptualHash, so that SQL can count differing bits.
  `CREATE TABLE reference (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL CHECK (kind IN ('image', 'video', 'model3d', 'pdf')),
    storage TEXT NOT NULL CHECK (storage IN ('copied', 'linked')),
    uri TEXT NOT NULL,
    contentHash TEXT NOT NULL,
    perceptualHash TEXT,
    hashHigh INTEGER,
    hashLow INTEGER,
    fileName TEXT NOT NULL,
    sortName TEXT NOT NULL,
    format TEXT NOT NULL,
    width INTEGER,
    height INTEGER,
    durationMs INTEGER,
    pageCount INTEGER,
    bytes INTEGER NOT NULL,
    addedAt INTEGER NOT NULL,
    favourite INTEGER NOT NULL DEFAULT 0,
    hidden INTEGER NOT NULL DEFAULT 0,
    missing INTEGER NOT NULL DEFAULT 0,
    trashedAt INTEGER,
    folderId TEXT REFERENCES folder (id),
    parentId TEXT REFERENCES reference (id) ON DELETE SET NULL,
    sourceFrame INTEGER,
    sourceUrl TEXT,
    palette TEXT NOT NULL,
    editRecipe TEXT,
    details TEXT NOT NULL,
    note TEXT NOT NULL DEFAULT ''
  )`,
  'CREATE INDEX reference_name ON reference (sortName)',
  'CREATE INDEX reference_size ON reference (bytes)',
  'CREATE INDEX reference_hash ON reference (contentHash)',
  'CREATE INDEX reference_folder ON reference (folderId)',
  'CREATE INDEX reference_parent ON reference (parentId) WHERE parentId IS NOT NULL',
  'CREATE INDEX reference_favourite ON reference (favourite) WHERE favourite = 1',
  'CREATE INDEX reference_hidden ON reference (hidden) WHERE hidden = 1',
  "CREATE INDEX reference_linked ON reference (storage) WHERE storage = 'linked'",
  'CREATE INDEX reference_trash ON reference (trashedAt) WHERE trashedAt IS NOT NULL',

  // uses counts a tag's references, visible or not. The triggers keep it.
  `CREATE TABLE tag (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    foldedName TEXT NOT NULL UNIQUE,
    sortName TEXT NOT NULL,
    uses INTEGER NOT NULL DEFAULT 0
  )`,
  `CREATE TABLE reference_tag (
    tagId TEXT NOT NULL REFERENCES tag (id) ON DELETE CASCADE,
    seq INTEGER NOT NULL REFERENCES reference (seq) ON DELETE CASCADE,
    PRIMARY KEY (tagId, seq)
  ) WITHOUT ROWID`,
  'CREATE INDEX reference_tag_reference ON reference_tag (seq)',
  `CREATE TRIGGER tag_used AFTER INSERT ON reference_tag BEGIN
    UPDATE tag SET uses = uses + 1 WHERE id = new.tagId;
  END`,
  `CREATE TRIGGER tag_unused AFTER DELETE ON reference_tag BEGIN
    UPDATE tag SET uses = uses - 1 WHERE id = old.tagId;
  END`,

  `CREATE TABLE smart_folder (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    "match" TEXT NOT NULL CHECK ("match" IN ('all', 'any')),
    rules TEXT NOT NULL
  )`,

  // extractedText is what was read from the file: null until it is indexed.
  `CREATE TABLE index_entry (
    seq INTEGER PRIMARY KEY REFERENCES reference (seq) ON DELETE CASCADE,
    colorBins TEXT NOT NULL,
    readAttempts INTEGER NOT NULL DEFAULT 0,
    extractedText TEXT
  )`,
  'CREATE INDEX index_entry_unread ON index_entry (seq, readAttempts) WHERE extractedText IS NULL',
  // The bins that hold 5% or more of a picture. The triggers keep it up to date.
  `CREATE TABLE colour_share (
    bin INTEGER NOT NULL,
    seq INTEGER NOT NULL REFERENCES reference (seq) ON DELETE CASCADE,
    PRIMARY KEY (seq, bin)
  ) WITHOUT ROWID`,
  'CREATE INDEX colour_share_bin ON colour_share (bin, seq)',
  ...['INSERT', 'UPDATE OF colorBins'].map(
    (change, number) => `CREATE TRIGGER colour_share_${number}
    AFTER ${change} ON index_entry BEGIN
      DELETE FROM colour_share WHERE seq = new.seq;
      INSERT INTO colour_share (bin, seq)
      SELECT key, new.seq FROM json_each(new.colorBins) WHERE value >= 50;
    END`,
  ),
  // A prefix with no index of its own gathers every match before the first row.
  `CREATE VIRTUAL TABLE search_index USING fts5 (
    words, variants, tokenize = 'ascii', prefix = '1 2 3 4 5 6 7 8'
  )`,
  `CREATE TRIGGER reference_unindex AFTER DELETE ON reference BEGIN
    DELETE FROM search_index WHERE rowid = old.seq;
  END`,

  // Files that belong to no row: being imported, or being deleted.
  'CREATE TABLE stray_file (path TEXT PRIMARY KEY) WITHOUT ROWID',

  // Duplicates reads these two indexes in place of every row.
  `CREATE INDEX reference_look ON reference (hashHigh, hashLow, kind, hidden, trashedAt)
    WHERE hashHigh IS NOT NULL`,
  `CREATE INDEX reference_no_look ON reference (contentHash)
    WHERE kind != 'image' OR hashHigh IS NULL`,
  // The references of a set were seen together in Duplicates, and all kept.
  `CREATE TABLE kept_duplicate (
    seq INTEGER NOT NULL REFERENCES reference (seq) ON DELETE CASCADE,
    setId TEXT NOT NULL,
    PRIMARY KEY (seq, setId)
  ) WITHOUT ROWID`,

  `CREATE TABLE board (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    locked INTEGER NOT NULL DEFAULT 0,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    viewport TEXT
  )`,
  // refId has no foreign key: an item outlives its reference as a placeholder.
  `CREATE TABLE canvas_item (
    id TEXT PRIMARY KEY,
    boardId TEXT NOT NULL REFERENCES board (id) ON DELETE CASCADE,
    type TEXT NOT NULL,
    x REAL NOT NULL,
    y REAL NOT NULL,
    w REAL NOT NULL,
    h REAL NOT NULL,
    rotation REAL NOT NULL DEFAULT 0,
    z INTEGER NOT NULL,
    groupId TEXT,
    refId TEXT,
    text TEXT,
    colors TEXT,
    shape TEXT,
    fromId TEXT,
    toId TEXT,
    points TEXT,
    strokeColor TEXT,
    strokeWidth REAL
  )`,
  'CREATE INDEX canvas_item_board ON canvas_item (boardId, z)',
  'CREATE INDEX canvas_item_reference ON canvas_item (refId) WHERE refId IS NOT NULL',

  `CREATE TABLE practice_session (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL,
    sourceScope TEXT NOT NULL,
    "plan" TEXT NOT NULL,
    aids TEXT NOT NULL,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER,
    localDate TEXT NOT NULL,
    shownRefIds TEXT NOT NULL,
    completed INTEGER NOT NULL DEFAULT 0,
    totalSec INTEGER NOT NULL DEFAULT 0
  )`,
  `CREATE TABLE goal (
    id TEXT PRIMARY KEY,
    metric TEXT NOT NULL CHECK (metric IN ('minutes', 'sessions')),
    target INTEGER NOT NULL,
    period TEXT NOT NULL DEFAULT 'week'
  )`,
  `CREATE TABLE routine (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    type TEXT NOT NULL,
    sourceScope TEXT NOT NULL,
    aids TEXT NOT NULL,
    presetPlan TEXT NOT NULL,
    days TEXT NOT NULL,
    time TEXT NOT NULL,
    reminderOn INTEGER NOT NULL DEFAULT 0
  )`,
];
