export {checkLinks} from './check-links';
export {getLinkStatus, subscribeToLinkStatus} from './link-status';
export {pickFilesToLink, pickFolderToLink} from './places';
export * from './relink';
export {watchLinks} from './watch-links';
