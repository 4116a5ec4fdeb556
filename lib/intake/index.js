export {importBytes, importFiles} from './import-files';
export {importWritten} from './import-written';
export {withoutSystemFiles} from './screening';
export {sweepStrayFiles} from './stray-files';
