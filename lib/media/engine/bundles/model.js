// three.js and its loaders, for the engine's jobs and for the viewer's page.
export {open, sideFileNames} from '../model/source';
export {openViewer} from '../model/viewer';
