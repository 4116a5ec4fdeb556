import {mdiFileDocumentOutline, mdiImageOutline} from '@mdi/js';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ProgressBar, Text, useTheme} from 'react-native-paper';

import Button from '../../ui/Button';
import {explainExportFailure} from '../../ui/failures';
import Sheet from '../../ui/overlays/Sheet';
import Row from '../../ui/Row';
import {FORMATS} from './export-board';
import {exportBounds, pngSize} from './extent';
import {useExport} from './use-export';

// The file is still to be put together when every part has been drawn.
const DRAWING_SHARE = 0.9;
const styles = {rows: {marginHorizontal: -12}, track: {height: 4}};

function Choices({items, onChoose}) {
  const {t} = useTranslation('board', {keyPrefix: 'export'});
  const bounds = exportBounds(items);
  function detailOf(scale) {
    if (!scale) return t('onePage');
    const size = pngSize(bounds, scale);
    return t(size.scale < scale ? 'pixelsToFit' : 'pixels', size);
  }
  return (
    <View style={styles.rows}>
      {Object.entries(FORMATS).map(([format, {scale}]) => (
        <Row
          key={format}
          icon={scale ? mdiImageOutline : mdiFileDocumentOutline}
          label={t(format)}
          detail={detailOf(scale)}
          onPress={() => onChoose(format)}
        />
      ))}
    </View>
  );
}

function messagesOf({error, result}, t) {
  if (error) return [explainExportFailure(error)];
  const {reduced, incomplete} = result ?? {};
  return [
    reduced && t('reduced', reduced),
    incomplete && t('incomplete', {count: incomplete}),
  ].filter(Boolean);
}

/** Closes by itself after an export, unless there is something to say about it. */
export default function ExportSheet({title, stage, onClose}) {
  const {t} = useTranslation('board', {keyPrefix: 'export'});
  const {colors} = useTheme();
  const [items] = useState(() => [...stage.items()]);
  const [state, start] = useExport();
  const running = state.progress !== undefined;
  const empty = items.length === 0;
  const messages = empty ? [t('empty')] : messagesOf(state, t);
  const finished = Boolean(state.result) && messages.length === 0;
  useEffect(() => {
    if (finished) onClose();
  }, [finished, onClose]);

  const over = empty || state.result;
  return (
    <Sheet
      title={t('title')}
      onClose={onClose}
      actions={
        <Button onPress={onClose}>{t(over ? 'done' : 'cancel')}</Button>
      }>
      {messages.map((message) => (
        <Text
          key={message}
          role="alert"
          variant="bodyMedium"
          style={state.error && {color: colors.danger}}>
          {message}
        </Text>
      ))}
      {running && (
        <>
          <Text variant="bodyMedium">{t('running')}</Text>
          <View style={styles.track}>
            <ProgressBar
              aria-label={t('running')}
              style={{backgroundColor: colors.divider}}
              progress={state.progress * DRAWING_SHARE}
            />
          </View>
        </>
      )}
      {!running && !over && (
        <Choices
          items={items}
          onChoose={(format) => start(format, {title, items, colors})}
        />
      )}
    </Sheet>
  );
}
