import PdfViewer from './PdfViewer';
import strings from './strings.json';

export default {kind: 'pdf', Viewer: PdfViewer, strings};
