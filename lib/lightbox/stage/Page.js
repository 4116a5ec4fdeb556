import {memo, useMemo} from 'react';
import {View} from 'react-native';

import {viewerOf} from '../viewers';
import image from '../viewers/image';

const styles = {page: {position: 'absolute', top: 0, overflow: 'hidden'}};

/** One reference on the pager's track. Only the `active` one gets its own viewer. */
function Page({left, fitWidth, fitHeight, ...props}) {
  const {reference, active, stage} = props;
  const {Viewer} = active ? viewerOf(reference) : image;
  const fit = useMemo(
    () => ({width: fitWidth, height: fitHeight}),
    [fitWidth, fitHeight],
  );
  return (
    <View
      testID={active ? 'current-page' : 'ready-page'}
      aria-hidden={!active}
      style={[styles.page, stage, {left}]}>
      <Viewer {...props} fit={fit} />
    </View>
  );
}

export default memo(Page);
