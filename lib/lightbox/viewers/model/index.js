import ModelViewer from './ModelViewer';
import strings from './strings.json';

export default {
  kind: 'model3d',
  Viewer: ModelViewer,
  ownsGestures: true,
  strings,
};
