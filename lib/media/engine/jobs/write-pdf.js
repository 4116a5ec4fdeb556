import {loadBundle} from '../load-bundle';

export const writePdf = async (args, job) =>
  (await loadBundle('drawing-pdf')).write(args, job);
