import {mdiImageBrokenVariant} from '@mdi/js';
import {memo, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSelector} from 'react-redux';

import {
  editedSize,
  fitInside,
  NO_EDITS,
  orient,
  unorient,
  usePicture,
} from '../picture';
import EmptyState from '../ui/EmptyState';
import {TARGET} from '../ui/theme';
import {withSkia} from '../ui/with-skia';
import CropFrame from './CropFrame';

const EditPreview = withSkia(() => import('../picture/skia/EditPreview'));

// Room for the handles.
const MARGIN = TARGET / 2 + 2;
const styles = {workspace: {flex: 1}, picture: {position: 'absolute'}};

// Its props are plain values, so that dragging the crop draws no picture,
// unless it moves the blocks of a pixelated one.
const Uncropped = memo(({reference, width, height, backing, ...steps}) => (
  <EditPreview
    reference={reference}
    recipe={{...NO_EDITS, ...steps}}
    size={{width, height}}
    backing={reference.hasAlpha && backing}
  />
));

/** The whole picture as the recipe turns and colours it, under its crop. */
export default function Workspace({reference, recipe, onChange}) {
  const {t} = useTranslation('editor');
  const {colors} = useTheme();
  const {surround, backing} = useSelector(({lightbox}) => lightbox);
  const [room, setRoom] = useState({width: 0, height: 0});
  const original = useMemo(
    () => ({...reference, editRecipe: null}),
    [reference],
  );
  const {error} = usePicture(original, 'preview');

  const {crop, ...steps} = recipe;
  const whole = editedSize(original, {...recipe, crop: NO_EDITS.crop});
  const fit = fitInside(whole, {
    width: room.width - 2 * MARGIN,
    height: room.height - 2 * MARGIN,
  });
  const size = {width: Math.ceil(fit.width), height: Math.ceil(fit.height)};
  const at = {
    left: Math.round((room.width - size.width) / 2),
    top: Math.round((room.height - size.height) / 2),
  };

  return (
    <View
      testID="workspace"
      onLayout={({nativeEvent}) => setRoom(nativeEvent.layout)}
      style={[styles.workspace, {backgroundColor: colors[surround]}]}>
      {error && (
        <EmptyState
          icon={mdiImageBrokenVariant}
          title={t('unreadable')}
          hint={t('unreadableHint')}
        />
      )}
      {!error && fit.width > 0 && (
        <>
          <View
            testID="editor-picture"
            role="img"
            aria-label={reference.fileName}
            style={[styles.picture, at, size]}>
            <Uncropped
              reference={original}
              backing={backing}
              {...size}
              {...steps}
              crop={recipe.pixelate ? crop : NO_EDITS.crop}
            />
          </View>
          <CropFrame
            crop={orient(crop, recipe)}
            at={at}
            size={size}
            onChange={(seen) =>
              onChange((old) => ({...old, crop: unorient(seen, old)}))
            }
          />
        </>
      )}
    </View>
  );
}
