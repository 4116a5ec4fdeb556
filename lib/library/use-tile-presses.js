import {useNavigation} from '@react-navigation/native';
import {useEffect, useMemo, useRef} from 'react';
import {Keyboard} from 'react-native';

/** What a tap and a long press on a tile do. They never change, so tiles stay put. */
export function useTilePresses(view, {selected, choose}) {
  const navigation = useNavigation();
  const latest = useRef(null);
  useEffect(() => {
    latest.current = {view, selected};
  });
  return useMemo(
    () => ({
      onPress({id}, {shiftKey, ctrlKey, metaKey} = {}) {
        Keyboard.dismiss();
        if (latest.current.selected || shiftKey || ctrlKey || metaKey)
          choose(id, {range: shiftKey});
        else navigation.navigate('Lightbox', {id, view: latest.current.view});
      },
      onLongPress: ({id}) => choose(id, {range: true}),
    }),
    [navigation, choose],
  );
}
