import {useEffect, useEffectEvent, useImperativeHandle, useRef} from 'react';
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

  const onFrame = useEffectEvent((seconds, first) =>
    first ? onReady(seconds) : onTime(seconds),
  );
  useEffect(() => {
    const element = video.current;
    let request;
    const watch = (first) => {
      request = element.requestVideoFrameCallback((_, {mediaTime}) => {
        onFrame(mediaTime, first);
        watch(false);
      });
    };
    watch(true);
    return () => element.cancelVideoFrameCallback(request);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- an effect event is not a dependency
  }, [url]);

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
        onLoadedMetadata={({target}) => target.videoWidth > 0 || onError()}
        onEnded={() => onEnd()}
        onError={() => onError()}
      />
    </View>
  );
}
