import {Text, useTheme} from 'react-native-paper';

/** Explains the control above it, more quietly than a label. */
export default function Hint({children}) {
  const {colors} = useTheme();
  return (
    <Text variant="bodyMedium" style={{color: colors.secondaryText}}>
      {children}
    </Text>
  );
}
