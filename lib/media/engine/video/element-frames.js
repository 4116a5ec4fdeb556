import {middleOfFrame, startingAt} from '../../frame-times';
import {unreadable} from '../../media-error';

const FIRST_FRAME_WAIT_MS = 3000;

/** The element's own time for the first frame, where it tells. */
const firstFrameTime = (video) =>
  new Promise((resolve) => {
    video.requestVideoFrameCallback?.((_, frame) => resolve(frame.mediaTime));
    setTimeout(resolve, FIRST_FRAME_WAIT_MS);
  });

/** Resolves to whether `event` came, rather than an error. */
const outcome = (video, event) =>
  new Promise((resolve) => {
    video[`on${event}`] = () => resolve(true);
    video.onerror = () => resolve(false);
  });

/**
 * Frames from a video element, for a WebView whose WebCodecs is missing or lacks
 * the codec. Null when the element cannot show the clip either, or in a Worker.
 */
export async function openElement(url, timeline) {
  if (!globalThis.document) {
    return null;
  }
  const video = document.createElement('video');
  const close = () => {
    video.removeAttribute('src');
    video.load();
  };
  const loaded = outcome(video, 'loadedmetadata');
  const started = firstFrameTime(video);
  const options = {muted: true, playsInline: true, preload: 'auto', src: url};
  Object.assign(video, options).load();
  // With a sound track that it knows, it loads and has no size.
  if (!(await loaded) || video.videoWidth === 0) {
    close();
    return null;
  }
  // `paint` chooses its filter by this.
  video.width = video.videoWidth;
  const clock = startingAt(timeline, await started);

  return {
    async at(number) {
      const arrived = outcome(video, 'seeked');
      video.currentTime = middleOfFrame(clock, number);
      if (!(await arrived)) {
        throw unreadable(video.error.message);
      }
      return video;
    },
    close,
  };
}
