// A cached picture is a JPEG or a PNG, and every reader goes by its bytes. It
// still needs an extension: iOS adds ".png" to a file URL that has none.
export const THUMBNAIL_FOLDER = 'cache/thumbnails';
const PREVIEW_FOLDER = 'cache/previews';
// A folder for each board, with its smallest pictures packed many to a file.
export const SHEET_FOLDER = 'cache/board-sheets';
const TILE_FOLDER = 'cache/tiles';
// Copies made to be shared, which nothing reads again.
export const EXPORT_FOLDER = 'cache/exports';
export const PICTURE_FOLDERS = [THUMBNAIL_FOLDER, PREVIEW_FOLDER, TILE_FOLDER];

export const thumbnailPath = (hash) => `${THUMBNAIL_FOLDER}/${hash}.img`;

export const previewPath = (hash) => `${PREVIEW_FOLDER}/${hash}.img`;

export const tilePath = (hash, {level, column, row}) =>
  `${TILE_FOLDER}/${hash}/${level}-${column}-${row}.img`;
