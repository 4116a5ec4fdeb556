// A linked file is addressed as `link:<place>/<name>/…/<name>`. A place is what
// the user granted: a folder, or one file, which is listed as a folder that
// holds only that file. Only calls that read know this scheme, so a write, a
// move or a removal of such a path stays inside the library folder.
const SCHEME = 'link:';

export const isLink = (path) => path.startsWith(SCHEME);

export const linkUri = (placeId, names = []) =>
  SCHEME + [placeId, ...names].map(encodeURIComponent).join('/');

export function parseLink(uri) {
  const [placeId, ...names] = uri
    .slice(SCHEME.length)
    .split('/')
    .map(decodeURIComponent);
  return {placeId, names};
}

export const parentOfLink = (uri) => uri.slice(0, uri.lastIndexOf('/'));

export const placeOfLink = (uri) => parseLink(uri).placeId;

/** `kind` is 'file' or 'folder'. */
export const placeIdOf = (kind, id) => `${kind}-${id}`;

export const isFolderPlace = (placeId) => placeId.startsWith('folder-');
