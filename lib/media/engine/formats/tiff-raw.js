// Most cameras write their RAW files as TIFFs.
import {checkPixels} from '../../limits';
import {hasText} from './bytes';
import {openRaw} from './raw-source';
import {dataRange, readDirectories} from './tiff-directories';

// A maker's formats, the usual one first.
const MAKERS = [
  [/^canon/i, ['cr2']],
  [/^nikon/i, ['nef', 'nrw']],
  [/^sony/i, ['arw', 'sr2', 'srf']],
  [/^(pentax|ricoh|asahi)/i, ['pef']],
  [/^samsung/i, ['srw']],
  [/kodak/i, ['kdc', 'dcr', 'k25']],
  [/epson/i, ['erf']],
  [/^hasselblad/i, ['3fr', 'fff']],
  [/^phase one/i, ['iiq']],
  [/^mamiya/i, ['mef']],
  [/^leaf/i, ['mos']],
];

export const TIFF_RAW_EXTENSIONS = [
  'dng',
  ...MAKERS.flatMap(([, formats]) => formats),
];

// A colour filter array, and linear sensor values.
const SENSOR_PHOTOMETRICS = [32803, 34892];
const SENSOR_COMPRESSIONS = [262, 32767, 32770, 32867, 34713, 65000, 65535];

// Grey is for the previews of monochrome cameras; then RGB and YCbCr.
const PREVIEW_PHOTOMETRICS = [undefined, 1, 2, 6];

const holdsSensorData = ({photometric, compression, filterPattern}) =>
  SENSOR_PHOTOMETRICS.includes(photometric) ||
  SENSOR_COMPRESSIONS.includes(compression) ||
  filterPattern !== undefined;

// The first picture is only a stand-in, or absent. A TIFF that was exported
// from a RAW file names the camera too, but starts with its real picture.
const startsWithStandIn = ({make, subfileType, offsets}) =>
  Boolean(make) && (subfileType === 1 || !offsets);

/** The RAW format of a TIFF, or null. A name only picks among one maker's. */
export function rawFormatOf(bytes, directories, name = '') {
  const [main] = directories;
  if (main.dngVersion) {
    return 'dng';
  }
  const isRaw =
    ['CR\x02', 'IIII', 'MMMM'].some((mark) => hasText(bytes, mark, 8)) ||
    directories.some(holdsSensorData) ||
    startsWithStandIn(main);
  const [, formats = ['raw']] =
    MAKERS.find(([maker]) => maker.test(main.make ?? '')) ?? [];
  const named = formats.find((format) =>
    name.toLowerCase().endsWith(`.${format}`),
  );
  return isRaw ? (named ?? formats[0]) : null;
}

export function openTiffRaw(bytes, job) {
  const directories = readDirectories(bytes);
  directories.forEach((size) => checkPixels(size, job.maxMegapixels));
  // A DNG's sensor data, masks and tiles can be JPEGs too.
  const isNoPreview = ({photometric, offsets}) =>
    !PREVIEW_PHOTOMETRICS.includes(photometric) || offsets?.count > 1;
  const [{orientation, dngVersion}] = directories;
  const skipped = dngVersion ? directories.filter(isNoPreview) : [];
  return openRaw(bytes, job, {orientation, skipped: skipped.map(dataRange)});
}
