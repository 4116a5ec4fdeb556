import {loadBundle} from '../load-bundle';

const inBundle = (name) => async (args, job) =>
  (await loadBundle('archive'))[name](args, job);

export const writeArchive = inBundle('writeArchive');
export const readManifest = inBundle('readManifest');
export const unpackArchive = inBundle('unpackArchive');
