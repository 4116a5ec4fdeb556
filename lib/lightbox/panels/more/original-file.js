const EXTENSIONS = {
  jpeg: ['jpg', 'jpeg'],
  tiff: ['tif', 'tiff'],
  heic: ['heic', 'heif', 'hif'],
  jp2: ['jp2', 'jpf', 'jpx'],
  j2k: ['j2k', 'j2c', 'jpc'],
  orf: ['orf', 'ori'],
  rw2: ['rw2', 'rwl', 'raw'],
};
const MIME_TYPES = {pdf: 'application/pdf', mov: 'video/quicktime'};

/** The stored file, under a name whose extension is true to its bytes. */
export function originalFile({uri, fileName, format, kind}) {
  const extensions = EXTENSIONS[format] ?? [format];
  const named = extensions.some((extension) =>
    fileName.toLowerCase().endsWith(`.${extension}`),
  );
  return {
    path: uri,
    name: named ? fileName : `${fileName}.${extensions[0]}`,
    mimeType:
      MIME_TYPES[format] ??
      (kind === 'model3d' ? 'application/octet-stream' : `${kind}/${format}`),
  };
}
