import {MediaError, unreadable} from '../../media-error';
import {bmp} from './bmp';
import {gif} from './gif';
import {avif, heic} from './heif';
import {jpeg} from './jpeg';
import {j2k, jp2} from './jpeg-2000';
import {jxl} from './jpeg-xl';
import {models} from './models';
import {pdf} from './pdf';
import {png} from './png';
import {rawFormats} from './raw';
import {tiff} from './tiff';
import {mov, mp4} from './video';
import {webp} from './webp';

export const HEAD_BYTES = 4096;

/**
 * The first row that matches wins. A row is
 * `{format, kind, extensions, matches(head, extension, size), open(file, job)}`.
 */
const FORMATS = [
  jpeg,
  png,
  gif,
  webp,
  avif,
  heic,
  jxl,
  jp2,
  j2k,
  ...rawFormats,
  tiff,
  bmp,
  mov,
  mp4,
  pdf,
  // One row a line, so that additions stay apart.
  ...models,
];

/** The row for a file's first bytes. Its name only decides between failures. */
export function identify(head, name, size) {
  if (head.length === 0) {
    throw unreadable('The file is empty');
  }
  const extension = /\.([^./]+)$/.exec(name)?.[1].toLowerCase() ?? '';
  const row = FORMATS.find(({matches}) => matches(head, extension, size));
  if (row) {
    return row;
  }
  throw FORMATS.some(({extensions}) => extensions.includes(extension))
    ? unreadable('The contents are not what the name says')
    : new MediaError('unsupported', {extension});
}
