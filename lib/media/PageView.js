import {useEffect, useRef, useState} from 'react';
import {WebView} from 'react-native-webview';

import {fileUrl} from '../platform/file-url';
import {libraryFolder} from '../platform/files';
import {mediaPageUrl} from './webview/page-url';

// An address outside this list would be handed to another app, so the list
// admits all, and `onShouldStartLoadWithRequest` refuses them.
const ANY_ORIGIN = ['*'];

/**
 * One of lib/media/pages, joined to a `createPageLink`. It serves the link's
 * generation at the time of mounting. `onFailure` says that no page will come.
 */
export default function PageView({name, link, title, ground, onFailure}) {
  const webView = useRef(null);
  const [generation] = useState(link.getGeneration);
  const [uri, setUri] = useState(null);

  useEffect(() => {
    mediaPageUrl(name).then(setUri, (error) => onFailure?.(error));
  }, [name, onFailure]);

  // A page that was replaced can still deliver a last event.
  const whileCurrent = (handle) => (event) =>
    generation === link.getGeneration() && handle(event);
  const onMessage = whileCurrent(({nativeEvent}) =>
    link.receive(nativeEvent.data, (text) =>
      webView.current?.postMessage(text),
    ),
  );
  const onCrash = whileCurrent(link.restart);

  return (
    uri && (
      <WebView
        ref={webView}
        source={{uri}}
        accessibilityLabel={title}
        // A WebView is white until its page is drawn.
        style={{backgroundColor: ground}}
        scrollEnabled={false}
        overScrollMode="never"
        setBuiltInZoomControls={false}
        // Or a video element waits for a tap, and an iPhone plays it full screen.
        mediaPlaybackRequiresUserAction={false}
        allowsInlineMediaPlayback
        originWhitelist={ANY_ORIGIN}
        onShouldStartLoadWithRequest={({url}) =>
          url.startsWith('file://') && url.endsWith(`/${name}`)
        }
        allowFileAccess
        allowFileAccessFromFileURLs
        allowingReadAccessToURL={fileUrl(libraryFolder)}
        onMessage={onMessage}
        onError={onFailure}
        onContentProcessDidTerminate={onCrash}
        onRenderProcessGone={onCrash}
      />
    )
  );
}
