import {useEffect, useImperativeHandle, useRef} from 'react';
import {View} from 'react-native';

const FILL = {width: '100%', height: '100%', objectFit: 'fill'};

/** See video-player.js. */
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
    seek(seconds) {
      video.current.currentTime = seconds;
    },
  }));

  useEffect(() => {
    const element = video.current;
    // It rejects when a pause comes first; a real failure reaches `onError`.
    if (playing) element.play().catch(() => {});
    return () => element.pause();
  }, [playing]);

  useEffect(() => {
    const element = video.current;
    let request = element.requestVideoFrameCallback(function shown(_, frame) {
      onTime(frame.mediaTime);
      request = element.requestVideoFrameCallback(shown);
    });
    return () => element.cancelVideoFrameCallback(request);
  }, [onTime]);

  return (
    <View style={style}>
      {/* eslint-disable-next-line jsx-a11y/media-has-caption -- the user's own clip has none */}
      <video
        ref={video}
        data-testid="video-player"
        aria-hidden
        src={url}
        loop={loop}
        preload="auto"
        playsInline
        disablePictureInPicture
        style={FILL}
        // With a sound track that it knows, an unknown codec loads with no size.
        onLoadedMetadata={({target}) =>
          target.videoWidth > 0 ? onReady() : onError()
        }
        onEnded={() => onEnd()}
        onError={() => onError()}
      />
    </View>
  );
}
