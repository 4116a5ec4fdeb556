// What an exported library holds. See docs/backups.md.
export const ARCHIVE_APP = 'reference-moodboard';
export const MANIFEST = 'manifest.json';
export const ARCHIVED_DATABASE = 'library.db';

export const isOriginalPath = (path) =>
  /^originals\/[\w-]+\/[\w-]+\.[\w-]+$/.test(path);
