import {useNavigation} from '@react-navigation/native';
import {
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import {useTranslation} from 'react-i18next';

import {ALL, updateReferences} from '../db';
import {saving} from '../ui/failures';
import {useLayer} from '../ui/overlays/layers';
import Panel from '../ui/overlays/Panel';
import PanelLayout from '../ui/overlays/PanelLayout';
import {useKeepAwake} from '../ui/use-keep-awake';
import {useWide} from '../ui/use-wide';
import Controls from './chrome/Controls';
import {LightboxContext} from './context';
import {PANELS} from './panels';
import {keyMap} from './shortcuts';
import {createSlots} from './slots';
import Stage from './stage/Stage';
import {useStage} from './stage/use-stage';
import {useLook} from './use-look';
import {useRemoval} from './use-removal';

/** Joins the stage, the controls and the open panel, and gives them commands. */
export default function Lightbox({sequence, view, onClose}) {
  const {t} = useTranslation('lightbox');
  const navigation = useNavigation();
  const {reference} = sequence;
  const look = useLook();
  const {putAway, remove} = useRemoval(sequence);
  const [panelName, setPanelName] = useState(null);
  const [panelProps, setPanelProps] = useState(null);
  const [controlsWanted, setControlsWanted] = useState(true);
  const [slots] = useState(createSlots);
  const blank = useSyncExternalStore(slots.blank.subscribe, slots.blank.get);
  // With no picture to tap, there would be no way to bring them back.
  const controlsShown = controlsWanted || Boolean(blank);
  const stage = useStage(sequence, {controlsShown, blank});
  const viewerCommands = useRef({});
  useKeepAwake();

  const panels = PANELS.filter(({when}) => when?.(reference, {blank}) ?? true);
  const panel = panels.find(({name}) => name === panelName);
  const overSheet = !useWide() && Boolean(panel);
  const closePanel = () => setPanelName(null);
  const toggle = ({name, route}) =>
    route
      ? navigation.navigate(route, {id: reference.id})
      : setPanelName((open) => (open === name ? null : name));

  const commands = {
    ...Object.fromEntries(panels.map((row) => [row.name, () => toggle(row)])),
    ...stage.commands,
    previous: () => sequence.step(-1),
    next: () => sequence.step(1),
    favourite: () =>
      saving(
        updateReferences([reference.id], {favourite: !reference.favourite}),
      ),
    grayscale: () => look.toggleAid('grayscale'),
    mirror: () => look.toggleAid('mirror'),
    toggleControls: () => blank || setControlsWanted((shown) => !shown),
    // The Delete key must not bring a reference back from Trash.
    remove: () => !reference.trashedAt && remove(),
    close: onClose,
  };
  const ownCommands = useRef(commands);
  useLayoutEffect(() => {
    ownCommands.current = commands;
  });
  // Always the same function, so that buttons need not render at a page turn.
  const run = useCallback(
    (name) => (viewerCommands.current[name] ?? ownCommands.current[name])?.(),
    [],
  );
  useLayer(onClose, {keys: keyMap(run)});

  // eslint-disable-next-line react/jsx-no-constructed-context-values -- all that renders this also changes it
  const api = {
    reference,
    view: {scope: ALL, ...view},
    show: sequence.show,
    close: onClose,
    openPanel(name, props) {
      setPanelName(name);
      setPanelProps(props);
    },
    closePanel,
    remove,
    putAway,
    look,
    run,
    slots,
    viewerCommands,
    setContentSize: stage.setContentSize,
  };

  return (
    <LightboxContext value={api}>
      <PanelLayout
        panel={
          panel && (
            <Panel
              title={t(`${panel.name}.title`)}
              scrolls={panel.scrolls}
              onClose={closePanel}>
              <panel.Content {...panelProps} reference={reference} />
            </Panel>
          )
        }>
        <Stage
          sequence={sequence}
          stage={stage}
          onSwipeDown={overSheet ? closePanel : onClose}
        />
        <Controls
          shown={controlsShown}
          sequence={sequence}
          stage={stage}
          panels={panels}
          openPanel={panel}
          overSheet={overSheet}
        />
      </PanelLayout>
    </LightboxContext>
  );
}
