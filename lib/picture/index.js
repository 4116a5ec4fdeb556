export {ensurePicture} from './cache';
export {default as CameraView} from './CameraView';
export {displaySize} from './display-size';
export {default as PictureView} from './PictureView';
export {usePicture} from './use-picture';
export {useStill, useStills} from './use-stills';

export const aspectOf = ({width, height}) =>
  width && height ? width / height : 1;
