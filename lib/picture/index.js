export {AID_AMOUNTS, hasAids, NO_AIDS} from './aids';
export {ensurePicture} from './cache';
export {clearPictureCache, pictureCacheSize} from './clear-cache';
export {default as CameraView} from './CameraView';
export {aspectOf, displaySize} from './display-size';
export {exportPicture} from './export-picture';
export {fitInside, FITTED} from './fit';
export {lazySkia} from './lazy-skia';
export {hasTiles} from './pieces';
export {default as PictureView} from './PictureView';
export {
  editedSize,
  isEdited,
  NO_EDITS,
  orient,
  recipeKey,
  recipeOf,
  rotated,
  unorient,
} from './recipe';
export {useOriginalUrl} from './use-original-url';
export {dropUrls} from './urls';
export {usePicture} from './use-picture';
export {useStill, useStills} from './use-stills';
export {writeInParts} from './write-in-parts';
