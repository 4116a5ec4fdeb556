import {isEdited} from '../picture';

/** Why a reference is the user's own work: 'edited', 'saved', or null. */
export function ownWork(reference) {
  if (isEdited(reference)) return 'edited';
  return reference.parentId || reference.sourceFrame !== null ? 'saved' : null;
}

const pixelsOf = ({width, height}) => width * height;

// Between equals, a copy outlasts a link, and the oldest is the one in use.
const byMerit = (a, b) =>
  a.missing - b.missing ||
  pixelsOf(b) - pixelsOf(a) ||
  b.bytes - a.bytes ||
  (a.storage === 'linked') - (b.storage === 'linked') ||
  a.seq - b.seq;

/** The members with the suggested keeper first: present, then largest. */
export const rankMembers = (members) => [...members].sort(byMerit);

export const areIdentical = (members) =>
  members.every(({contentHash}) => contentHash === members[0].contentHash);

/**
 * What "Remove others" would do to `ranked`. `pickedId` is the user's keeper, and
 * `releasedIds` is their own work that they chose not to keep.
 */
export function planRemoval(ranked, {pickedId, releasedIds = []} = {}) {
  const keeper = ranked.find(({id}) => id === pickedId) ?? ranked[0];
  const plan = {keeperId: keeper.id, sparedIds: [], removedIds: []};
  for (const member of ranked.filter((other) => other !== keeper)) {
    const spared = ownWork(member) && !releasedIds.includes(member.id);
    (spared ? plan.sparedIds : plan.removedIds).push(member.id);
  }
  return plan;
}
