import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {displaySize, fitInside, useOriginalUrl} from '../picture';
import {VideoPlayer} from '../platform/video-player';
import {showToast} from '../ui/overlays/toasts';
import {useItemPlace, useStageValue} from './use-stage-value';

const styles = StyleSheet.create({
  clip: {alignItems: 'center', justifyContent: 'center', pointerEvents: 'none'},
});

const ignore = () => {};

function Player({stage, reference, place}) {
  const {t} = useTranslation('board');
  const fail = (message) => {
    stage.update({playing: null});
    const name = reference.fileName;
    showToast(t(reference.missing ? 'clipMissing' : message, {name}));
  };
  const url = useOriginalUrl(reference, () => fail('clipUnreadable'));
  return (
    <View style={[styles.clip, place]}>
      {url && (
        <VideoPlayer
          playing
          loop
          url={url}
          style={fitInside(displaySize(reference), place)}
          onReady={ignore}
          onTime={ignore}
          onEnd={ignore}
          onError={() => fail('clipFailed')}
        />
      )}
    </View>
  );
}

/** The one player, laid over the item `id`. Taps pass through it to the canvas. */
export default function ClipPlayer({stage, id}) {
  const {item, place} = useItemPlace(stage, id);
  const reference = useStageValue(stage, () => item && stage.referenceOf(item));
  // So that undo, or a restore from Trash, brings back the poster and not the sound.
  useEffect(() => {
    if (!reference) stage.update({playing: null});
  }, [stage, reference]);
  return reference ? (
    <Player stage={stage} reference={reference} place={place} />
  ) : null;
}
