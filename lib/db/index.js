export {storedPathsOf} from './reference-rows';
export {
  getPlacedReferences,
  listBoardItems,
  saveBoardItems,
} from './board-items';
export * from './board-layout';
export * from './boards';
export {getDuplicates, keepDuplicates, readDuplicateFacts} from './duplicates';
export {mergeDuplicates} from './merge-duplicates';
export {onChange} from './connection';
export {
  createFolder,
  deleteFolder,
  ensureFolderPath,
  listFolders,
  moveFolder,
  renameFolder,
} from './folders';
export {newId} from './ids';
export {LibraryError} from './library-error';
export * from './links';
export * from './locks';
export {foldName, MAX_NAME_LENGTH, stripAccents} from './names';
export {openLibrary} from './open-library';
export * from './practice';
export * from './references';
export * from './similar';
export {
  deleteSmartFolder,
  listSmartFolders,
  saveSmartFolder,
} from './smart-folders';
export {
  adoptSnapshot,
  eraseDatabase,
  eraseScratchDatabase,
  FORMAT_VERSION,
  snapshotForExport,
} from './snapshots';
export * from './stray-files';
export * from './tags';
export * from './trash';
export {ALL} from './view-filters';
export {
  countReferences,
  getScopeName,
  listColours,
  listReferenceIds,
  listReferences,
  SORT_NAMES,
} from './views';
export * from './unread-files';
export {CONCEALMENT, setLockState} from './visibility';
