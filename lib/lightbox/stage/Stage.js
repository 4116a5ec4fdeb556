import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {displaySize} from '../../picture';
import {useLightbox} from '../context';
import {useSlot} from '../slots';
import {fitInside, FITTED} from './geometry';
import Page from './Page';

const GAP = 24;
const styles = StyleSheet.create({
  stage: {flex: 1, overflow: 'hidden'},
  overlay: {...StyleSheet.absoluteFill, pointerEvents: 'box-none'},
});

function Overlay({stage: {frame, camera, settled}}) {
  const draw = useSlot('overlay');
  return (
    draw && (
      <View style={styles.overlay}>{draw({...frame, camera, settled})}</View>
    )
  );
}

export default function Stage({sequence, stage}) {
  const {colors} = useTheme();
  const {look} = useLightbox();
  const {frame, cameras, settled} = stage;
  const span = frame.stage.width + GAP;
  const backgroundColor = colors[look.surround];

  const renderPage = ({reference, offset}) => {
    const active = offset === 0;
    const fit = active
      ? frame.fit
      : fitInside(displaySize(reference), frame.stage);
    return (
      <Page
        key={reference.id}
        reference={reference}
        active={active}
        left={offset * span}
        stage={frame.stage}
        fitWidth={fit.width}
        fitHeight={fit.height}
        camera={cameras.get(reference.id)}
        settled={active ? settled : FITTED}
        aids={look.shownAids}
        backing={look.backing}
      />
    );
  };

  return (
    <View
      testID="stage"
      onLayout={stage.onLayout}
      style={[styles.stage, {backgroundColor}]}>
      {sequence.pages.map(renderPage)}
      <Overlay stage={stage} />
    </View>
  );
}
