export {importBytes, importFiles} from './import-files';
export {importWritten} from './import-written';
export {watchInbox} from './inbox';
export * from './links';
export {fileNameIn} from './match-side-file';
export {isImporting, subscribeToImporting} from './running-imports';
export {withoutSystemFiles} from './screening';
export {sweepStrayFiles} from './stray-files';
export {warmUpImport} from './take-in';
