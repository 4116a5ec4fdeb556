import ImageViewer from './ImageViewer';
import strings from './strings.json';

export default {kind: 'image', Viewer: ImageViewer, strings};
