import {MediaError} from '../../media-error';
import {PREVIEW_SIDE, THUMBNAIL_SIDE} from '../../picture-sizes';
import {encodeDetail, encodeThumbnail} from '../cached-picture';
import {render} from '../canvas';
import {withSource} from '../with-source';

const writeScaled =
  (side, encode) =>
  ({outPath}, job) =>
    withSource(job, async (source) => {
      if (!source.decode) {
        throw new MediaError('unsupported', source.facts);
      }
      const canvas = await render(source, side);
      const {width, height} = canvas;
      await job.write(outPath, await encode(canvas, source));
      return {width, height};
    });

export const thumbnail = writeScaled(THUMBNAIL_SIDE, encodeThumbnail);
export const preview = writeScaled(PREVIEW_SIDE, encodeDetail);
