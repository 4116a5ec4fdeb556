import strings from './strings.json';
import VideoViewer from './VideoViewer';

export default {kind: 'video', Viewer: VideoViewer, strings};
