export {exportLibrary} from './export-library';
export {openBackup} from './open-backup';
export {settleRestore} from './swap';
