import {SkiaPictureView} from '@shopify/react-native-skia';
import {useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';

import {showPicture} from '../../platform/skia';
import {createRenderer} from './renderer';

/** The Skia view of a stage. Give it a new `key` with new `colors`. */
export default function Painting({stage, references, colors}) {
  const view = useRef(null);
  const renderer = useRef(null);
  useEffect(() => {
    renderer.current = createRenderer(
      stage,
      colors,
      (picture) => view.current && showPicture(view.current, picture),
    );
    return renderer.current.stop;
  }, [stage, colors]);
  useEffect(() => {
    if (references) renderer.current.setReferences(references);
  }, [stage, colors, references]);
  return <SkiaPictureView ref={view} style={StyleSheet.absoluteFill} />;
}
