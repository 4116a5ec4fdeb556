import {createPageFiles} from './webview/page-files';
import {createPageLink} from './webview/page-link';

export const pageLink = createPageLink(createPageFiles);

// One page serves both lanes: background work, and what is on screen.
export const lanes = [{...pageLink}, {...pageLink}];
