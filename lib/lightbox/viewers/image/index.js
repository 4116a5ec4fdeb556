import ImageViewer from './ImageViewer';

export default {kind: 'image', Viewer: ImageViewer};
