import {createTurns} from '../../basics/turns';
import {listAllLinksForRelinking, moveLinks, setLinksMissing} from '../../db';
import {endLoan} from '../../platform/files';
import {isFolderPlace, placeOfLink} from '../../platform/link-uri';
import {awaitsAccess, listPlaces} from '../../platform/linked-files';
import {setLinkStatus} from './link-status';
import {forgetUnusedPlaces, placesOf} from './places';
import {pointAt} from './point-at';
import {createSearch} from './search';
import {sortLinks} from './sort-links';
import {createSurvey} from './survey';

const MOVES_A_COMMIT = 200;

/** Checks and relinks take turns, so that none acts on what another has changed. */
export const inTurn = createTurns();

const isAlone = ({link}) => !isFolderPlace(placeOfLink(link.uri));

async function findLost(lost, {survey, search, shown}) {
  const outcome = {found: [], replaced: [], gone: [], matches: new Map()};
  for (const {link, file} of lost) {
    const all = await search.matchesOf(link);
    const inShown = all.filter((match) => placeOfLink(match.link) === shown);
    const matches = inShown.length > 0 ? inShown : all;
    // While its drive is away, a match elsewhere is likely to be a backup.
    const sure =
      inShown.length > 0 ||
      isAlone({link}) ||
      (await survey.reaches(placeOfLink(link.uri)));
    if (matches.length === 1 && sure)
      outcome.found.push({link, file: matches[0]});
    else if (matches.length === 0 && file) outcome.replaced.push({link, file});
    else {
      outcome.gone.push(link);
      outcome.matches.set(link.id, matches);
    }
  }
  return outcome;
}

async function findHomes(pairs, search) {
  const homes = [];
  for (const {link, file} of pairs) {
    const home = await search.homeOf(file, link);
    if (home) homes.push({link, file: home});
  }
  return homes;
}

async function saveMoves(pairs) {
  for (let at = 0; at < pairs.length; at += MOVES_A_COMMIT) {
    await moveLinks(
      pairs.slice(at, at + MOVES_A_COMMIT).map(({link, file}) => ({
        id: link.id,
        uri: file.link,
        fileName: file.name,
        modified: file.modified,
      })),
    );
  }
}

async function mark(links, missing) {
  const changing = links.filter((link) => Boolean(link.missing) !== missing);
  if (changing.length > 0)
    await setLinksMissing(
      changing.map(({id}) => id),
      missing,
    );
}

/** The browser's prompt names the place, so one with only concealed links waits. */
function toAskAbout(awaiting, links, used) {
  const visible = placesOf(links.filter(({concealed}) => !concealed));
  const mayName = (id) =>
    visible.has(id) || (visible.size > 0 && !used.has(id));
  return new Set([...awaiting].filter(mayName));
}

async function check({gather, shown}) {
  const links = await listAllLinksForRelinking();
  const used = placesOf(links);
  await forgetUnusedPlaces(used);
  const granted = (await listPlaces()).filter(isFolderPlace);
  const awaiting = new Set();
  for (const placeId of links.length > 0 ? [...granted, ...used] : []) {
    if (await awaitsAccess(placeId)) awaiting.add(placeId);
  }
  setLinkStatus({awaiting: toAskAbout(awaiting, links, used)});

  const survey = createSurvey();
  const {intact, touched, repainted, lost} = await sortLinks(
    links.filter((link) =>
      [...placesOf([link])].every((id) => !awaiting.has(id)),
    ),
    survey,
  );
  await mark(
    intact.map(({link}) => link),
    false,
  );

  // Whole folders are read only when there is something to look for.
  const alone = gather ? [...intact, ...touched].filter(isAlone) : [];
  const folders = lost.length + alone.length > 0 ? granted : [];
  // The folder that was just shown goes first, and so stands for its twins.
  folders.sort((a, b) => Number(b === shown) - Number(a === shown));
  const taken = [...intact, ...touched, ...repainted].map(({file}) => file);
  const search = await createSearch(survey, folders, taken);
  const {found, replaced, gone, matches} = await findLost(lost, {
    survey,
    search,
    shown,
  });
  for (const {link} of lost) await endLoan(link.uri);

  const moved = [...touched, ...found, ...(await findHomes(alone, search))];
  const hasSides = ({link}) => link.sideFiles.length > 0;
  await saveMoves(moved.filter((pair) => !hasSides(pair)));
  setLinkStatus({matches});
  await mark(gone, true);
  for (const {link, file} of [
    ...moved.filter(hasSides),
    ...repainted,
    ...replaced,
  ]) {
    // It may be half saved. The next check tries again.
    await pointAt(link, file, survey).catch(() => mark([link], true));
  }
}

/**
 * Compares every link with its file, and follows what has changed. `gather`
 * also ties files that were picked alone to the granted folder that holds them.
 * `shown` is a folder that the user has just pointed to.
 */
export const checkLinks = (options = {}) => inTurn(() => check(options));
