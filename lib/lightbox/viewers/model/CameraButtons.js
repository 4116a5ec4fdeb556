import {
  mdiArrowDown,
  mdiArrowLeft,
  mdiArrowRight,
  mdiArrowUp,
  mdiMinus,
  mdiPan,
  mdiPlus,
} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import IconButton from '../../../ui/IconButton';

const ARROWS = [
  {name: 'left', icon: mdiArrowLeft, x: -1, y: 0},
  {name: 'up', icon: mdiArrowUp, x: 0, y: -1},
  {name: 'down', icon: mdiArrowDown, x: 0, y: 1},
  {name: 'right', icon: mdiArrowRight, x: 1, y: 0},
];

const ZOOMS = [
  {name: 'zoomOut', icon: mdiMinus, steps: -1},
  {name: 'zoomIn', icon: mdiPlus, steps: 1},
];

/** A button for each gesture on the model. */
export default function CameraButtons({tell, style}) {
  const {t} = useTranslation('lightbox');
  const [panning, setPanning] = useState(false);
  const move = panning ? 'pan' : 'orbit';
  return (
    <View style={style}>
      <IconButton
        icon={mdiPan}
        label={t('model3d.panning')}
        active={panning}
        onPress={() => setPanning(!panning)}
      />
      {ARROWS.map(({name, icon, x, y}) => (
        <IconButton
          key={name}
          icon={icon}
          label={t(`model3d.${move}.${name}`)}
          onPress={() => tell(move, {x, y})}
        />
      ))}
      {ZOOMS.map(({name, icon, steps}) => (
        <IconButton
          key={name}
          icon={icon}
          label={t(`commands.${name}`)}
          onPress={() => tell('zoom', {steps})}
        />
      ))}
    </View>
  );
}
