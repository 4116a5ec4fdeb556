import {mdiImageBrokenVariant} from '@mdi/js';
import {Image, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {aspectOf, usePicture} from '../../picture';
import Icon from '../Icon';
import {RADIUS} from '../theme';

const styles = {
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
};

/** The whole picture of a reference, centred in a box of this size. */
export default function Thumbnail({reference, width, height}) {
  const {colors} = useTheme();
  const {url, error} = usePicture(reference, 'thumbnail');
  const aspect = aspectOf(reference);
  const fitted = Math.min(width, height * aspect);
  return (
    <View
      testID="thumbnail"
      style={[
        styles.box,
        {width, height},
        !url && {backgroundColor: colors.divider},
      ]}>
      {error && (
        <Icon name={mdiImageBrokenVariant} color={colors.secondaryText} />
      )}
      {url && (
        <Image
          // A phone would stretch the last picture over the box while this loads.
          key={url}
          source={{uri: url}}
          resizeMode="stretch"
          fadeDuration={0}
          style={[
            {width: Math.ceil(fitted), height: Math.ceil(fitted / aspect)},
            reference.hasAlpha && {backgroundColor: colors.pictureBacking},
          ]}
        />
      )}
    </View>
  );
}
