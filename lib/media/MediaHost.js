import {useSyncExternalStore} from 'react';
import {View} from 'react-native';

import {pageLink} from './host';
import PageView from './PageView';

const styles = {
  // iOS creates a WebView only once it is attached and has a size.
  hidden: {position: 'absolute', width: 1, height: 1, opacity: 0},
};

/**
 * The hidden WebView in which the phone decodes. Mount it once. When its page
 * fails to load, the next job times out and its restart tries again.
 */
export default function MediaHost() {
  const generation = useSyncExternalStore(
    pageLink.subscribe,
    pageLink.getGeneration,
  );
  return (
    <View
      style={styles.hidden}
      pointerEvents="none"
      accessibilityElementsHidden
      importantForAccessibility="no-hide-descendants">
      <PageView key={generation} name="engine.html" link={pageLink} />
    </View>
  );
}
