import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';
import {useDispatch, useSelector} from 'react-redux';

import {PAGE} from '../../ui/page-style';
import Screen from '../../ui/Screen';
import {changeSetup} from './last-setup';
import SetupFields from './SetupFields';
import StartButton from './StartButton';

const styles = {
  form: {flex: 1},
  footer: {borderTopWidth: 1},
  start: {...PAGE, paddingVertical: 8},
};

export default function PracticeScreen() {
  const {t} = useTranslation('practice');
  const {colors} = useTheme();
  const dispatch = useDispatch();
  const setup = useSelector(({practice}) => practice);
  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={styles.form}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={PAGE}>
          <Text role="heading" aria-level={1} variant="titleLarge">
            {t('title')}
          </Text>
          <SetupFields
            setup={setup}
            paused={!useIsFocused()}
            onChange={(changes) => dispatch(changeSetup(changes))}
          />
        </ScrollView>
        <View style={[styles.footer, {borderColor: colors.divider}]}>
          <View style={styles.start}>
            <StartButton setup={setup} />
          </View>
        </View>
      </KeyboardAvoidingView>
    </Screen>
  );
}
