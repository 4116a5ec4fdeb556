import {memo, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import {getDuplicates, keepDuplicates, mergeDuplicates} from '../db';
import {useQuery} from '../state/use-query';
import Button from '../ui/Button';
import {areIdentical, planRemoval, rankMembers} from './keep-pick';
import {GAP, MARGIN} from './layout';
import Member from './Member';
import {useSettle} from './use-settle';

const PAGE = 12;
const styles = {
  group: {padding: MARGIN, gap: GAP, borderTopWidth: 1},
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: GAP},
  unread: {padding: MARGIN},
};

const toggled = (ids, id) =>
  ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];

/** `choice` is the user's `{pickedId, releasedIds}`, which outlives scrolling away. */
function Group({groupKey, choice = {}, cardWidth, paused, onChoose, onOpen}) {
  const {t} = useTranslation('duplicates');
  const {colors} = useTheme();
  const {data, error} = useQuery(getDuplicates, [JSON.parse(groupKey)], {
    paused,
  });
  const members = useMemo(() => rankMembers(data ?? []), [data]);
  const [shown, setShown] = useState(PAGE);
  const {settled, settle} = useSettle();

  if (error && !data) return <Text style={styles.unread}>{t('unread')}</Text>;
  // About a group's height, so that the list does not mount them all meanwhile.
  if (!data) return <View style={{height: cardWidth + 200}} />;
  if (settled || members.length < 2) return null;

  const ids = members.map(({id}) => id);
  const count = ids.length;
  const plan = planRemoval(members, choice);
  const choose = (changes) => onChoose(groupKey, {...choice, ...changes});
  const title = t(areIdentical(members) ? 'exact' : 'near', {count});
  return (
    <View
      testID="duplicate-group"
      style={[styles.group, {borderColor: colors.divider}]}>
      <Text role="heading" aria-level={2} variant="titleSmall">
        {title}
      </Text>
      <View role="radiogroup" aria-label={title} style={styles.row}>
        {members.slice(0, shown).map((member) => (
          <Member
            key={member.id}
            reference={member}
            width={cardWidth}
            keeper={member.id === plan.keeperId}
            spared={plan.sparedIds.includes(member.id)}
            onOpen={() => onOpen(member.id, ids)}
            onPick={() => choose({pickedId: member.id})}
            onSpare={() =>
              choose({
                releasedIds: toggled(choice.releasedIds ?? [], member.id),
              })
            }
          />
        ))}
      </View>
      <View style={styles.row}>
        <Button
          primary
          disabled={plan.removedIds.length === 0}
          onPress={() =>
            settle(
              mergeDuplicates(plan),
              t('removed', {count: plan.removedIds.length}),
            )
          }>
          {t('removeOthers')}
        </Button>
        <Button onPress={() => settle(keepDuplicates(ids), t('kept', {count}))}>
          {t('keepAll')}
        </Button>
        {count > shown && (
          <Button onPress={() => setShown(shown + 2 * PAGE)}>
            {t('more', {count: count - shown})}
          </Button>
        )}
      </View>
    </View>
  );
}

export default memo(Group);
