export {readManifest, unpackArchive} from '../archive/read';
export {writeArchive} from '../archive/write';
