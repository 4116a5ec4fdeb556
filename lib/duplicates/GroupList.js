import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import Group from './Group';
import {cardWidthIn, MARGIN} from './layout';

// So that a toast never covers the last group's buttons.
const TOAST_ROOM = 72;
const styles = {list: {flex: 1}, hint: {padding: MARGIN}};

const keyOf = (seqs) => JSON.stringify(seqs);

export default function GroupList({groups, paused, onOpen}) {
  const {t} = useTranslation('duplicates');
  const {colors} = useTheme();
  const {bottom} = useSafeAreaInsets();
  const [width, setWidth] = useState(0);
  const [choices, setChoices] = useState({});
  const choose = useCallback(
    (key, choice) => setChoices((old) => ({...old, [key]: choice})),
    [],
  );

  // The header is as wide as the content: a scroll bar is left out.
  const header = (
    <View
      onLayout={({nativeEvent: {layout}}) =>
        layout.width > 0 && setWidth(layout.width)
      }>
      <Text
        variant="bodyMedium"
        style={[styles.hint, {color: colors.secondaryText}]}>
        {t('hint')}
      </Text>
    </View>
  );
  return (
    <FlatList
      data={width > 0 ? groups : []}
      keyExtractor={keyOf}
      initialNumToRender={2}
      maxToRenderPerBatch={1}
      windowSize={5}
      style={styles.list}
      contentContainerStyle={{paddingBottom: bottom + TOAST_ROOM}}
      ListHeaderComponent={header}
      renderItem={({item}) => (
        <Group
          groupKey={keyOf(item)}
          choice={choices[keyOf(item)]}
          cardWidth={cardWidthIn(width)}
          paused={paused}
          onChoose={choose}
          onOpen={onOpen}
        />
      )}
    />
  );
}
