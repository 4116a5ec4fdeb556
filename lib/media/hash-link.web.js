import {ImageDecoder} from './image-decoder';

/** The SHA-256 of a linked file. */
export const hashLink = (uri) => ImageDecoder.hash(uri);
