import {frameAt, middleOfFrame, startingAt} from '../../frame-times';
import {unreadable} from '../../media-error';

const FRAME_WAIT_MS = 3000;
const RUN_UP_FRAMES = 4;
// Slow enough to pause on one frame. Elements take rates from 1/16 to 16.
const RUN_UP_SECONDS = 1.5;

/**
 * Waits for a frame whose time `isWanted`. Resolves to the time of the last frame
 * that came, which is undefined where none is reported.
 */
const frameTime = (video, isWanted = () => true) =>
  new Promise((resolve) => {
    let latest;
    let request;
    const timer = setTimeout(
      () => {
        video.cancelVideoFrameCallback?.(request);
        resolve(latest);
      },
      video.requestVideoFrameCallback ? FRAME_WAIT_MS : 0,
    );
    request = video.requestVideoFrameCallback?.(function seen(_, frame) {
      latest = frame.mediaTime;
      if (isWanted(latest)) {
        clearTimeout(timer);
        resolve(latest);
      } else {
        request = video.requestVideoFrameCallback(seen);
      }
    });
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
  const started = frameTime(video);
  const options = {muted: true, playsInline: true, preload: 'auto', src: url};
  Object.assign(video, options).load();
  // With a sound track that it knows, it loads and has no size.
  if (!(await loaded) || video.videoWidth === 0) {
    close();
    return null;
  }
  // `paint` chooses its filter by this.
  video.width = video.videoWidth;
  const start = await started;
  const clock = startingAt(timeline, start);

  // Unknown until a frame reports its time, which a hidden WebView may never do.
  let shown = start === undefined ? undefined : 0;

  async function seek(number) {
    const arrived = outcome(video, 'seeked');
    // At `seeked`, the old frame can still be the one that is drawn.
    const isWanted = (time) => frameAt(clock, time) === number;
    const drawable =
      start === undefined ? undefined : frameTime(video, isWanted);
    video.currentTime = middleOfFrame(clock, number);
    if (!(await arrived)) {
      throw unreadable(video.error.message);
    }
    const time = await drawable;
    shown = time === undefined ? undefined : frameAt(clock, time);
  }

  // A seek to just before a key frame can land on that key frame.
  async function playUpTo(number) {
    await seek(Math.max(0, number - RUN_UP_FRAMES));
    const drawable = frameTime(video, (time) => frameAt(clock, time) >= number);
    const seconds = clock.times[number] - video.currentTime;
    video.playbackRate = Math.min(16, Math.max(0.07, seconds / RUN_UP_SECONDS));
    await video.play();
    shown = frameAt(clock, await drawable);
    video.pause();
  }

  return {
    async at(number) {
      if (number !== shown) {
        await seek(number);
      }
      if (shown > number) {
        await playUpTo(number);
      }
      // An element stops at the file's stated length, which can be too short.
      if ((shown ?? number) !== number) {
        throw unreadable('The player cannot reach this frame');
      }
      return video;
    },
    close,
  };
}
