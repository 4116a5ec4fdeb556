import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {useLayer} from '../../ui/overlays/layers';
import {noteLayout} from '../items';
import {useItemPlace} from '../use-stage-value';
import {cameraForTyping, changeNote} from './typing';

const MAX_LENGTH = 5000;
const styles = {
  input: {
    flex: 1,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
};

/** A text field that lies exactly over a note. */
export default function NoteEditor({stage, id}) {
  const {t} = useTranslation('board');
  const {colors, dark, fonts} = useTheme();
  const {item, place, size, zoom} = useItemPlace(stage, id);
  const gone = !item;
  // Typing goes on from the end. After that the caret is the field's own.
  const [caret, setCaret] = useState({
    start: item?.text.length,
    end: item?.text.length,
  });
  useLayer(() => stage.update({typing: null}));
  // Again when the keyboard takes part of the canvas.
  useEffect(() => {
    if (gone) stage.update({typing: null});
    else stage.look(cameraForTyping(stage.camera, size, stage.itemById(id)));
  }, [stage, id, size, gone]);
  if (gone) return null;

  const {box, fontSize, lineHeight, paper, ink} = noteLayout(item);
  const type = {
    padding: box.x * zoom,
    fontSize: fontSize * zoom,
    lineHeight: lineHeight * zoom,
    fontFamily: fonts.bodyLarge.fontFamily,
    color: ink,
  };
  return (
    <View
      style={[
        place,
        {backgroundColor: paper, boxShadow: `0 0 0 2px ${colors.accent}`},
      ]}>
      <TextInput
        autoFocus
        multiline
        aria-label={t('note.text')}
        allowFontScaling={false}
        maxLength={MAX_LENGTH}
        keyboardAppearance={dark ? 'dark' : 'light'}
        cursorColor={ink}
        style={[styles.input, type]}
        value={item.text}
        selection={caret}
        onSelectionChange={() => setCaret(undefined)}
        onChangeText={(text) => {
          setCaret(undefined);
          changeNote(stage, {text});
        }}
      />
    </View>
  );
}
