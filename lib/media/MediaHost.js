import {useEffect, useRef, useState, useSyncExternalStore} from 'react';
import {View} from 'react-native';
import {WebView} from 'react-native-webview';

import {libraryFolder} from '../platform/files';
import {pageLink} from './host';
import {fileUrl, mediaPageUrl} from './webview/page-url';

const styles = {
  // iOS creates a WebView only once it is attached and has a size.
  hidden: {position: 'absolute', width: 1, height: 1, opacity: 0},
};

// An address outside this list would be handed to another app, so the list
// admits all, and `onShouldStartLoadWithRequest` refuses them.
const ANY_ORIGIN = ['*'];

function EnginePage({generation}) {
  const webView = useRef(null);
  const [uri, setUri] = useState(null);

  useEffect(() => {
    // Without a page, the next job times out and its restart tries again.
    mediaPageUrl('engine.html').then(setUri, () => {});
  }, []);

  // A page that was replaced can still deliver a last event.
  const whileCurrent = (handle) => (event) =>
    generation === pageLink.getGeneration() && handle(event);
  const onMessage = whileCurrent(({nativeEvent}) =>
    pageLink.receive(nativeEvent.data, (text) =>
      webView.current?.postMessage(text),
    ),
  );
  const onCrash = whileCurrent(pageLink.restart);

  return (
    uri && (
      <WebView
        ref={webView}
        source={{uri}}
        originWhitelist={ANY_ORIGIN}
        onShouldStartLoadWithRequest={({url}) =>
          url.startsWith('file://') && url.endsWith('/engine.html')
        }
        allowFileAccess
        allowFileAccessFromFileURLs
        allowingReadAccessToURL={fileUrl(libraryFolder)}
        onMessage={onMessage}
        onContentProcessDidTerminate={onCrash}
        onRenderProcessGone={onCrash}
      />
    )
  );
}

/** The hidden WebView in which the phone decodes. Mount it once. */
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
      <EnginePage key={generation} generation={generation} />
    </View>
  );
}
