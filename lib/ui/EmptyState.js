import {ScrollView} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import Icon from './Icon';

const styles = {
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: 24,
  },
  text: {textAlign: 'center', maxWidth: 340},
};

/** Says that nothing is here, and what to do next. Children are its buttons. */
export default function EmptyState({icon, title, hint, children}) {
  const {colors} = useTheme();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Icon name={icon} size={32} color={colors.outline} />
      <Text
        role="heading"
        aria-level={2}
        variant="titleMedium"
        style={styles.text}>
        {title}
      </Text>
      {hint && (
        <Text
          variant="bodyMedium"
          style={[styles.text, {color: colors.secondaryText}]}>
          {hint}
        </Text>
      )}
      {children}
    </ScrollView>
  );
}
