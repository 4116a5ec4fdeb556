import {mdiImageBrokenVariant} from '@mdi/js';
import {Image, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {displaySize, fitInside, usePicture} from '../../picture';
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
  const fit = fitInside(displaySize(reference), {width, height});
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
            {width: Math.ceil(fit.width), height: Math.ceil(fit.height)},
            reference.hasAlpha && {backgroundColor: colors.pictureBacking},
          ]}
        />
      )}
    </View>
  );
}
