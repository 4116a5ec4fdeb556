import {mdiFileLockOutline} from '@mdi/js';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import Button from '../../../ui/Button';
import TextField from '../../../ui/fields/TextField';
import Icon from '../../../ui/Icon';
import {RADIUS} from '../../../ui/theme';
import {NoPicture} from '../../slots';

const BELOW_TOP_BAR = 104;
const styles = StyleSheet.create({
  // High on the stage, where no keyboard reaches. Swipes around it still page.
  place: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: 20,
    paddingBottom: 120,
    pointerEvents: 'box-none',
  },
  card: {flexGrow: 0, width: '100%', maxWidth: 380, borderRadius: RADIUS},
  content: {padding: 20, gap: 12},
  heading: {flexDirection: 'row', alignItems: 'center', gap: 10},
  title: {flex: 1},
});

/** Not a dialog, so that paging through a folder does not stop at it. */
export default function PasswordPrompt({wrong, onSubmit}) {
  const {t} = useTranslation('lightbox', {keyPrefix: 'pdf.password'});
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const typed = useRef('');
  const submit = () => onSubmit(typed.current);
  return (
    <View style={[styles.place, {paddingTop: insets.top + BELOW_TOP_BAR}]}>
      <NoPicture />
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        style={[styles.card, {backgroundColor: colors.panel}]}
        contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          <Icon name={mdiFileLockOutline} color={colors.secondaryText} />
          <Text
            role="heading"
            aria-level={2}
            variant="titleMedium"
            style={styles.title}>
            {t('title')}
          </Text>
        </View>
        <Text variant="bodyMedium" style={{color: colors.secondaryText}}>
          {t('hint')}
        </Text>
        <TextField
          label={t('field')}
          secureTextEntry
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          submitBehavior="submit"
          blurOnSubmit={false}
          error={wrong && t('wrong')}
          onChangeText={(text) => {
            typed.current = text;
          }}
          onSubmitEditing={submit}
        />
        <Button primary onPress={submit}>
          {t('action')}
        </Button>
      </ScrollView>
    </View>
  );
}
