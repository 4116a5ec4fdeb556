import {View} from 'react-native';

import Heading from './Heading';

const styles = {section: {gap: 8}};

export default function Section({title, children}) {
  return (
    <View style={styles.section}>
      <Heading>{title}</Heading>
      {children}
    </View>
  );
}
