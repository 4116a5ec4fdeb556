import {Text, useTheme} from 'react-native-paper';

/** The small title of a section in a panel or list. */
export default function Heading({style, children}) {
  const {colors} = useTheme();
  return (
    <Text
      role="heading"
      aria-level={3}
      variant="labelMedium"
      style={[{color: colors.secondaryText}, style]}>
      {children}
    </Text>
  );
}
