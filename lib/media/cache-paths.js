// A cached picture is a JPEG or a PNG, and every reader goes by its bytes. It
// still needs an extension: iOS adds ".png" to a file URL that has none.
export const THUMBNAIL_FOLDER = 'cache/thumbnails';
export const PREVIEW_FOLDER = 'cache/previews';

export const thumbnailPath = (hash, folder = THUMBNAIL_FOLDER) =>
  `${folder}/${hash}.img`;

export const previewPath = (hash) => `${PREVIEW_FOLDER}/${hash}.img`;

export const tilePath = (hash, {level, column, row}) =>
  `cache/tiles/${hash}/${level}-${column}-${row}.img`;
