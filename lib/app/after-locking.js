import {ALL, getBoard, opensWhileLocked} from '../db';
import {changeSetup} from '../practice';
import {changeLibraryView} from '../state/library-view';

/** A remembered folder or tag that is now concealed gives way to All. */
export async function leaveConcealedScopes({dispatch, getState}) {
  const {libraryView, practice} = getState();
  if (!(await opensWhileLocked(libraryView.scope)))
    dispatch(changeLibraryView({scope: ALL}));
  if (!(await opensWhileLocked(practice.sourceScope)))
    dispatch(changeSetup({sourceScope: ALL}));
}

/** What stays of a navigation state: its tab, and a board that is not locked. */
export async function routesToKeep(navigation) {
  if (!navigation) return undefined;
  const [{name, state: tabs}, next] = navigation.routes;
  const tab = tabs?.routes[tabs.index ?? 0].name;
  const routes = [{name, state: tab && {routes: [{name: tab}]}}];
  if (next?.name === 'Board' && (await getBoard(next.params.id)))
    routes.push({name: next.name, params: next.params});
  return {routes};
}
