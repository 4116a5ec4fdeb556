import {mdiImageBrokenVariant} from '@mdi/js';
import {View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {displaySize, fitInside, usePicture} from '../../picture';
import {PlainImage} from '../../platform/plain-image';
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
        <PlainImage
          // The last picture would be stretched over the box while this loads.
          key={url}
          url={url}
          style={{
            width: Math.ceil(fit.width),
            height: Math.ceil(fit.height),
            backgroundColor: reference.hasAlpha
              ? colors.pictureBacking
              : undefined,
          }}
        />
      )}
    </View>
  );
}
