export {ensurePicture} from './cache';
export {usePicture} from './use-picture';

export const aspectOf = ({width, height}) =>
  width && height ? width / height : 1;
