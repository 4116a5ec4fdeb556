import {openWithMagick} from '../magick/source';
import {hasText} from './bytes';
import {checkHeader} from './header';
import {openTiffRaw, rawFormatOf, TIFF_RAW_EXTENSIONS} from './tiff-raw';
import {dataRange, readDirectories} from './tiff-directories';

const SIGNATURES = ['II*\0', 'MM\0*', 'II+\0', 'MM\0+'];
const JPEG_COMPRESSIONS = [6, 7];

async function open(file, job) {
  const bytes = await file.bytes();
  const directories = readDirectories(bytes);
  // A directory can lie anywhere, so the file's head could not tell.
  const format = rawFormatOf(bytes, directories, job.args.name);
  if (format) {
    return {...(await openTiffRaw(bytes, job)), facts: {format}};
  }
  const [page] = directories;
  const {start, end} = dataRange(page);
  checkHeader({...page, whole: start <= end && end <= bytes.length}, job);
  // Photoshop's layers would be decoded only to be thrown away.
  const defines = {'tiff:ignore-layers': 'true'};
  return {
    ...(await openWithMagick({bytes, coder: 'TIFF', defines}, job)),
    lossless: !JPEG_COMPRESSIONS.includes(page.compression),
  };
}

export const tiff = {
  format: 'tiff',
  kind: 'image',
  extensions: ['tif', 'tiff', ...TIFF_RAW_EXTENSIONS],
  matches: (head) => SIGNATURES.some((text) => hasText(head, text)),
  open,
};
