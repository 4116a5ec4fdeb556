// Phone only. react-native-fs takes plain paths, and the other libraries take URLs.
const SCHEME = 'file://';

export const fileUrl = (path) =>
  SCHEME + path.split('/').map(encodeURIComponent).join('/');

export const isFileUrl = (url) => url.startsWith(SCHEME);

export const pathOfFileUrl = (url) =>
  decodeURIComponent(url.slice(SCHEME.length));
