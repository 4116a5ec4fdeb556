import {memo, useEffect, useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {defaultSourceOf} from '../platform/default-source';
import {hasAids} from './aids';
import {backingColors} from './backings';
import CameraView from './CameraView';
import {lazySkia} from './lazy-skia';
import {usePicture} from './use-picture';

const ReferenceLayers = lazySkia(() => import('./skia/ReferenceLayers'));

const styles = {hidden: {opacity: 0}};

const Layer = memo(({url, testID, onLoaded}) => {
  const source = {uri: url};
  return (
    <Image
      testID={testID}
      source={source}
      defaultSource={defaultSourceOf(source)}
      onLoad={onLoaded && (() => onLoaded(url))}
      resizeMode="stretch"
      fadeDuration={0}
      style={StyleSheet.absoluteFill}
    />
  );
});

/** A video's frame or a PDF's page stays until the next one has loaded. */
function useLoaded(reference, onError) {
  const {url, error} = usePicture(reference, 'preview');
  useEffect(() => {
    if (error) onError?.(error);
  }, [error, onError]);
  const [last, setLast] = useState(reference);
  if (reference.loadUrl && !url) return last;
  if (reference.contentHash !== last.contentHash) setLast(reference);
  return reference;
}

/**
 * Draws a reference on a stage: its thumbnail at once, then its preview, and its
 * own pixels where the camera has `settled`. It stays plain images until aids, a
 * checker, an animation or a zoom needs Skia. `stage`, `fit` and `camera` are as
 * in `CameraView`. Only an `active` picture plays.
 */
export default function PictureView({
  reference: wanted,
  stage,
  fit,
  camera,
  settled,
  aids,
  backing = 'paper',
  active = true,
  paused,
  onError,
}) {
  const {colors} = useTheme();
  const reference = useLoaded(wanted, onError);
  const isStill = Boolean(reference.loadUrl);
  const first = usePicture(reference, isStill ? 'preview' : 'thumbnail');
  const preview = usePicture(reference, 'preview');

  const {hasAlpha} = reference;
  // A thumbnail under the preview would be drawn for nothing, or show through.
  const [loadedUrl, setLoadedUrl] = useState(null);
  const covered =
    preview.url && (hasAlpha || isStill || preview.url === loadedUrl);
  const aided = hasAids(aids);
  const animate = active && Boolean(reference.animated);
  const drawn = aided || animate || (hasAlpha && backing === 'checker');
  const detail = settled?.zoom > 1;
  // The canvas is kept, so that an aid switches off and on at once.
  const [hasCanvas, setHasCanvas] = useState(drawn);
  if (drawn && !hasCanvas) setHasCanvas(true);
  // A picture that arrives under aids must not show its colours first.
  const [arrivedAided] = useState(aided);
  const [backgroundColor] = backingColors(colors, backing);

  return (
    <>
      <CameraView
        testID="picture"
        role="img"
        aria-label={reference.fileName}
        stage={stage}
        fit={fit}
        camera={camera}>
        <View
          style={[
            StyleSheet.absoluteFill,
            hasAlpha && {backgroundColor},
            aided && arrivedAided && styles.hidden,
          ]}>
          {first.url && !covered && <Layer url={first.url} />}
          {preview.url && (
            <Layer
              testID="preview"
              url={preview.url}
              onLoaded={isStill ? undefined : setLoadedUrl}
            />
          )}
        </View>
      </CameraView>
      {(hasCanvas || detail) && (
        <ReferenceLayers
          // What was drawn before an edit has the wrong shape.
          key={JSON.stringify(reference.editRecipe ?? null)}
          {...{reference, stage, fit, camera, settled, aids, animate, paused}}
          whole={hasCanvas && (drawn ? 'shown' : 'hidden')}
          detail={detail}
          backing={hasAlpha && backing}
        />
      )}
    </>
  );
}
