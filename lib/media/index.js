export {ARCHIVED_DATABASE, isOriginalPath} from './archive-layout';
export {
  EXPORT_FOLDER,
  previewPath,
  PICTURE_FOLDERS,
  SHEET_FOLDER,
  THUMBNAIL_FOLDER,
  thumbnailPath,
  tilePath,
} from './cache-paths';
export {frameAt, middleOfFrame, startingAt} from './frame-times';
export {hashLink} from './hash-link';
export {ImageDecoder} from './image-decoder';
export {MAX_BYTES, MAX_TEXT} from './limits';
export {MediaError} from './media-error';
export {default as MediaHost} from './MediaHost';
export {default as PageView} from './PageView';
export {
  fitWithin,
  levelSize,
  PREVIEW_SIDE,
  THUMBNAIL_SIDE,
  TILE_SIDE,
  tileRect,
} from './picture-sizes';
export {createPageLink} from './webview/page-link';
