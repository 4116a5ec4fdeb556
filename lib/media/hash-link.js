// Native and in place: the engine would first need a copy of the file.
export {hashLink} from '../platform/linked-files';
