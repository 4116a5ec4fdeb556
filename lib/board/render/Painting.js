import {SkiaPictureView} from '@shopify/react-native-skia';
import {useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';

import {MosaicView, placeMosaic} from '../../platform/mosaic';
import {placePicture} from '../../platform/place-picture';
import {createRenderer} from './renderer';
import {OVERSCAN} from './screenful';

const styles = {
  settled: {
    position: 'absolute',
    top: -OVERSCAN,
    right: -OVERSCAN,
    bottom: -OVERSCAN,
    left: -OVERSCAN,
  },
};

const IN_PLACE = {x: 0, y: 0, scale: 1};

const showingIn =
  (view, put) =>
  (shown, place = IN_PLACE) =>
    view.current && put(view.current, shown, place);

/** The two views of a stage. Give it a new `key` with new `colors`. */
export default function Painting({stage, references, colors}) {
  const settled = useRef(null);
  const live = useRef(null);
  const renderer = useRef(null);
  useEffect(() => {
    const show = {
      settled: showingIn(settled, placeMosaic),
      live: showingIn(live, placePicture),
    };
    renderer.current = createRenderer(stage, colors, show);
    return renderer.current.stop;
  }, [stage, colors]);
  useEffect(() => {
    if (references) renderer.current.setReferences(references);
  }, [stage, colors, references]);
  return (
    <>
      <MosaicView ref={settled} style={styles.settled} />
      <SkiaPictureView ref={live} style={StyleSheet.absoluteFill} />
    </>
  );
}
