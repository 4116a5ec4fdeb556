import {mdiWebOff} from '@mdi/js';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {WebView} from 'react-native-webview';

import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import {isWebAddress, urlsInMessage} from './addresses';
import {collectScript} from './collect-script';

// Android's host look-up, connect and timeout errors, then NSURLError's.
const OFFLINE_CODES = [-2, -6, -8, -1001, -1003, -1004, -1005, -1009, -1020];
// Anything that fails this list would be handed to another app.
const EVERY_ORIGIN = ['*'];

/**
 * A page of the open web: incognito, with no files and no other schemes. After
 * `onGone` it is of no more use: Android cannot reload one whose process died.
 */
export default function WebPage({
  webRef,
  uri,
  collecting,
  onImage,
  onNavigate,
  onGone,
}) {
  const {t} = useTranslation('capture');
  const {colors} = useTheme();
  const script = collectScript(collecting);
  useEffect(() => {
    webRef.current?.injectJavaScript(script);
  }, [webRef, script]);

  const renderError = (domain, code, description) => {
    const offline = OFFLINE_CODES.includes(code);
    return (
      <View style={[StyleSheet.absoluteFill, {backgroundColor: colors.ground}]}>
        <EmptyState
          icon={mdiWebOff}
          title={t(offline ? 'offline' : 'notLoaded')}
          hint={offline ? t('offlineHint') : description}>
          <Button onPress={() => webRef.current.reload()}>
            {t('ui:retry')}
          </Button>
        </EmptyState>
      </View>
    );
  };
  return (
    <WebView
      ref={webRef}
      source={{uri}}
      incognito
      originWhitelist={EVERY_ORIGIN}
      setSupportMultipleWindows={false}
      allowsBackForwardNavigationGestures
      allowsInlineMediaPlayback
      mediaCapturePermissionGrantType="deny"
      onShouldStartLoadWithRequest={({url}) =>
        isWebAddress(url) || url === 'about:blank'
      }
      onNavigationStateChange={onNavigate}
      onLoadEnd={() => webRef.current?.injectJavaScript(script)}
      onMessage={({nativeEvent: {data, url}}) =>
        collecting && isWebAddress(url) && onImage(urlsInMessage(data), url)
      }
      onContentProcessDidTerminate={() => webRef.current.reload()}
      onRenderProcessGone={onGone}
      renderError={renderError}
    />
  );
}
