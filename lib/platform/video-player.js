import {useImperativeHandle, useRef} from 'react';
import Video from 'react-native-video';

const PROGRESS_MS = 33;
// Android draws the clip on a surface behind the window, whatever `viewType` says.
// A filter cannot reach it there, and its layer could cover the picture.
const UNFILTERED = {filter: undefined};

/**
 * Plays the clip at `url`, stretched to its `style`. Its ref has `seek(seconds)`,
 * for after `onReady(start)`, which gives the first frame's time where it is known.
 * `onTime(seconds)` follows the picture while it plays.
 */
export function VideoPlayer({
  ref,
  url,
  playing,
  loop,
  style,
  onReady,
  onTime,
  onEnd,
  onError,
}) {
  const video = useRef(null);
  useImperativeHandle(ref, () => ({
    seek: (seconds) => video.current.seek(seconds, 0),
  }));
  return (
    <Video
      ref={video}
      testID="video-player"
      source={{uri: url}}
      paused={!playing}
      repeat={loop}
      resizeMode="stretch"
      // The artist's own music carries on.
      disableFocus
      mixWithOthers="mix"
      progressUpdateInterval={PROGRESS_MS}
      style={[style, UNFILTERED]}
      // Android plays the sound alone when it has no decoder for the picture.
      onLoad={({naturalSize}) =>
        naturalSize.width > 0 ? onReady() : onError()
      }
      onProgress={({currentTime}) => onTime(currentTime)}
      // It also comes at each turn of a loop.
      onEnd={() => loop || onEnd()}
      onError={() => onError()}
    />
  );
}
