export {importBytes, importFiles} from './import-files';
export {withoutSystemFiles} from './screening';
export {sweepStrayFiles} from './stray-files';
