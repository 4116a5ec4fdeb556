import {useEffect} from 'react';
import {Image, StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';

import CameraView from './CameraView';
import {usePicture} from './use-picture';

function Layer({url, testID}) {
  const source = {uri: url};
  return (
    <Image
      testID={testID}
      source={source}
      // Without it the browser draws nothing in the first frame.
      defaultSource={source}
      resizeMode="stretch"
      fadeDuration={0}
      style={StyleSheet.absoluteFill}
    />
  );
}

/**
 * Draws a reference on a stage: its thumbnail at once, then its preview.
 * `stage`, `fit` and `camera` are as in `CameraView`.
 */
export default function PictureView({reference, stage, fit, camera, onError}) {
  const {colors} = useTheme();
  const thumbnail = usePicture(reference, 'thumbnail');
  const preview = usePicture(reference, 'preview');
  useEffect(() => {
    if (preview.error) onError?.(preview.error);
  }, [preview.error, onError]);
  return (
    <CameraView
      testID="picture"
      role="img"
      aria-label={reference.fileName}
      stage={stage}
      fit={fit}
      camera={camera}
      style={reference.hasAlpha && {backgroundColor: colors.pictureBacking}}>
      {thumbnail.url && !(reference.hasAlpha && preview.url) && (
        <Layer url={thumbnail.url} />
      )}
      {preview.url && <Layer testID="preview" url={preview.url} />}
    </CameraView>
  );
}
