import {
  mdiPause,
  mdiPencilOutline,
  mdiPlay,
  mdiSkipNext,
  mdiStop,
  mdiTimerOutline,
} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import {twoDigits} from '../../basics/digits';
import {MIN_COUNTED_SEC} from '../../db';
import Button from '../../ui/Button';
import EmptyState from '../../ui/EmptyState';
import {useLayer} from '../../ui/overlays/layers';
import {MONOSPACE} from '../../ui/theme';
import {useKeepAwake} from '../../ui/use-keep-awake';
import {formatDuration} from '../format-duration';
import Pose from './Pose';
import {useSession} from './use-session';

const styles = {
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: 16,
    gap: 12,
  },
  title: {flex: 1},
  clock: {fontFamily: MONOSPACE},
  bottom: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 8,
    padding: 8,
  },
};

const clockText = (seconds) =>
  `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`;

export default function Session({setup, ids, onClose}) {
  const {t} = useTranslation('practice', {keyPrefix: 'session'});
  const {t: shared} = useTranslation('ui');
  const {colors} = useTheme();
  const session = useSession(setup, ids);
  const {step, over, paused, poses, totalSec, secondsLeft} = session;
  useKeepAwake();
  useLayer(over ? onClose : session.end, {
    keys: over ? {} : {' ': session.togglePause, ArrowRight: session.skip},
  });

  if (over) {
    const summary = t('summary', {
      count: poses,
      length: formatDuration(shared, totalSec),
    });
    return (
      <EmptyState
        icon={mdiTimerOutline}
        title={t(step ? 'ended' : 'complete')}
        hint={`${summary} ${t(totalSec >= MIN_COUNTED_SEC ? 'counted' : 'tooShort')}`}>
        <Button primary onPress={onClose}>
          {shared('done')}
        </Button>
      </EmptyState>
    );
  }

  const count = setup.plan.reduce((sum, round) => sum + round.count, 0);
  const memory = setup.type === 'memory';
  const title = [
    t(count ? 'poseOf' : 'pose', {number: poses, total: count}),
    memory && t(step.phase),
    paused && t('paused'),
  ];
  return (
    <>
      <View style={styles.top}>
        <Text
          role="heading"
          aria-level={1}
          variant="titleSmall"
          style={styles.title}>
          {title.filter(Boolean).join(' · ')}
        </Text>
        {count > 0 && (
          <Text
            role="timer"
            variant="headlineSmall"
            style={[styles.clock, secondsLeft <= 5 && {color: colors.accent}]}>
            {clockText(secondsLeft)}
          </Text>
        )}
      </View>
      {memory && step.phase === 'draw' ? (
        <EmptyState
          icon={mdiPencilOutline}
          title={t('fromMemory')}
          hint={t('fromMemoryHint')}
        />
      ) : (
        <Pose ids={session.referenceIds} aids={setup.aids} />
      )}
      <View style={styles.bottom}>
        <Button
          icon={paused ? mdiPlay : mdiPause}
          onPress={session.togglePause}>
          {t(paused ? 'resume' : 'pause')}
        </Button>
        <Button icon={mdiSkipNext} onPress={session.skip}>
          {t('skip')}
        </Button>
        <Button icon={mdiStop} onPress={session.end}>
          {t('end')}
        </Button>
      </View>
    </>
  );
}
