import {readManifest, unpackArchive, writeArchive} from './archive';
import {fullSize, join} from './full-size';
import {groupDuplicates} from './group-duplicates';
import {hash, inspect} from './inspect';
import {packSheet} from './pack-sheet';
import {readText} from './read-text';
import {preview, thumbnail} from './scaled-picture';
import {sideFileNames} from './side-file-names';
import {closeSequence, openSequence, saveStill, still} from './stills';
import {region, tile} from './tile';
import {writePdf} from './write-pdf';

/** Each job is `(args, job) => result`, and has a method in image-decoder.js. */
export const JOBS = {
  groupDuplicates,
  hash,
  inspect,
  preview,
  readText,
  sideFileNames,
  thumbnail,
  tile,
  region,
  fullSize,
  join,
  packSheet,
  writePdf,
  writeArchive,
  readManifest,
  unpackArchive,
  openSequence,
  still,
  saveStill,
  closeSequence,
};
