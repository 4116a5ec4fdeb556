import {mdiImageOffOutline} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';

import {getReferences} from '../../db';
import {
  displaySize,
  fitInside,
  FITTED,
  PictureView,
  usePicture,
} from '../../picture';
import {useQuery} from '../../state/use-query';
import EmptyState from '../../ui/EmptyState';

const styles = {stage: {flex: 1, overflow: 'hidden'}};

/** Has the next picture ready before its time starts. */
function Upcoming({reference}) {
  usePicture(reference, 'preview');
  return null;
}

/** The first of `ids`, fitted to the room there is, with the aids. */
export default function Pose({ids, aids}) {
  const {t} = useTranslation('practice');
  const [stage, setStage] = useState(null);
  const camera = {
    x: useSharedValue(0),
    y: useSharedValue(0),
    zoom: useSharedValue(1),
  };
  const {data = [], fresh} = useQuery(getReferences, [ids]);
  const [reference, next] = ids.map((id) =>
    data.find((found) => found.id === id),
  );
  const fit = stage && reference && fitInside(displaySize(reference), stage);
  return (
    <View
      style={styles.stage}
      onLayout={({nativeEvent: {layout}}) =>
        setStage({width: layout.width, height: layout.height})
      }>
      {fit?.width > 0 && (
        <PictureView
          key={reference.id}
          reference={reference}
          stage={stage}
          fit={fit}
          camera={camera}
          settled={FITTED}
          aids={aids}
        />
      )}
      {fresh && !reference && (
        <EmptyState icon={mdiImageOffOutline} title={t('session.gone')} />
      )}
      {next && <Upcoming reference={next} />}
    </View>
  );
}
