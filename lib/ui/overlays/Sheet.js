import {ScrollView, View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {RADIUS, TAB_BAR_HEIGHT} from '../theme';
import {useWide} from '../use-wide';
import Overlay from './Overlay';

const MARGIN = 24;
const styles = {
  bottom: {justifyContent: 'flex-end'},
  centre: {justifyContent: 'center', alignItems: 'center', padding: MARGIN},
  corner: {
    justifyContent: 'flex-end',
    alignItems: 'flex-end',
    padding: 12,
  },
  sheet: {borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS},
  card: {width: '100%', maxWidth: 420, borderRadius: RADIUS},
  title: {padding: 16, paddingBottom: 8},
  scroll: {flexGrow: 0},
  content: {padding: 16, paddingTop: 4, gap: 12},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
    padding: 12,
    paddingTop: 0,
  },
};

/**
 * A titled sheet at the bottom of a phone, and a card on a wider screen or when
 * it is a `dialog`. Its content scrolls; its `actions` stay in view.
 */
export default function Sheet({
  title,
  actions,
  dialog,
  modal = true,
  onClose,
  children,
}) {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const floating = useWide() || dialog;
  const aboveTabs = {
    marginBottom: TAB_BAR_HEIGHT + insets.bottom,
    marginRight: insets.right,
  };
  const place = modal ? styles.centre : [styles.corner, aboveTabs];
  return (
    <Overlay
      label={title}
      modal={modal}
      onClose={onClose}
      frameStyle={[
        floating ? place : styles.bottom,
        {paddingTop: insets.top + MARGIN},
      ]}
      style={[
        floating ? styles.card : [styles.sheet, {paddingBottom: insets.bottom}],
        dialog && {backgroundColor: colors.raised},
      ]}>
      <Text
        role="heading"
        aria-level={2}
        variant="titleMedium"
        style={styles.title}>
        {title}
      </Text>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {actions && <View style={styles.actions}>{actions}</View>}
    </Overlay>
  );
}
