import {StyleSheet, View} from 'react-native';

import {PictureView} from '../../picture';
import {useStillOnStage} from '../slots';

/** A paused frame or a page, with the zoom and the study aids of any picture. */
export default function Still({still, ...view}) {
  useStillOnStage(still);
  return (
    <View testID={`still-${still.number}`} style={StyleSheet.absoluteFill}>
      <PictureView {...view} reference={still} />
    </View>
  );
}
