import {mdiFilmstripOff} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {
  CameraView,
  PictureView,
  useStill,
  useOriginalUrl,
} from '../../../picture';
import {VideoPlayer} from '../../../platform/video-player';
import EmptyState from '../../../ui/EmptyState';
import {useViewerCommands} from '../../context';
import {NoPicture, ViewerBar} from '../../slots';
import Still from '../Still';
import Unreadable from '../Unreadable';
import {useSaveCapture} from '../use-save-capture';
import {usePlayback} from './use-playback';
import VideoBar from './VideoBar';

const READY_AROUND = [1, 2, 3];
// A still this near stays while the next is drawn. One that scrubbing has left
// farther behind makes way for the player.
const NEAR = 3;

const styles = StyleSheet.create({
  player: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
  mirror: {transform: [{scaleX: -1}]},
  grayscale: {filter: 'grayscale(1)'},
});

/**
 * A player's seek can be a frame off, so a paused clip shows the engine's own
 * frame over the player: the very one that Save frame writes.
 */
export default function Clip({stills, ...view}) {
  const {t} = useTranslation('lightbox');
  const {reference, stage, fit, camera, aids} = view;
  const url = useOriginalUrl(reference);
  const capture = useSaveCapture();
  const playback = usePlayback(stills);
  const {number, playing, playable} = playback;
  const wanted = stills.drawable && !playing ? number : null;
  const {still, error} = useStill(stills, wanted, READY_AROUND);
  useViewerCommands({
    play: playback.toggle,
    stepBack: () => playback.step(-1),
    stepForward: () => playback.step(1),
  });

  if (!playable && !stills.drawable) {
    return (
      <EmptyState
        icon={mdiFilmstripOff}
        title={t('video.noCodec.title', {codec: reference.codec})}
        hint={t('video.noCodec.hint')}>
        <NoPicture />
      </EmptyState>
    );
  }
  const near = still && (!playable || Math.abs(still.number - number) <= NEAR);
  return (
    <>
      {!still && !error && wanted === 0 && <PictureView {...view} />}
      {url && playable && (
        <CameraView
          stage={stage}
          fit={fit}
          camera={camera}
          style={error && {opacity: 0}}>
          <VideoPlayer
            {...playback.playerProps}
            url={url}
            style={[
              styles.player,
              aids.mirror && styles.mirror,
              aids.grayscale && styles.grayscale,
            ]}
          />
        </CameraView>
      )}
      {near && !playing && <Still {...view} still={still} />}
      {error && <Unreadable hint={t('video.damaged')} />}
      <ViewerBar>
        <VideoBar stills={stills} playback={playback} capture={capture} />
      </ViewerBar>
    </>
  );
}
