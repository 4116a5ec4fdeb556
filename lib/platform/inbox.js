// Where other apps leave shared files. See docs/sharing.md.
import * as fs from '@dr.pogodin/react-native-fs';
import {AppState, Linking, Platform} from 'react-native';

const APP_GROUP = 'group.app.referencemoodboard';

export const sharePlatform = Platform.OS;

// A build without the App Group still takes what "Open in" brings.
const iosInboxes = async () => [
  `${fs.DocumentDirectoryPath}/Inbox`,
  ...(await fs.pathForGroup(APP_GROUP).then(
    (group) => [`${group}/inbox`],
    () => [],
  )),
];

export const inboxFolders = async () =>
  Platform.OS === 'ios' ? iosInboxes() : [`${fs.DocumentDirectoryPath}/inbox`];

export async function entriesIn(folder) {
  if (!(await fs.exists(folder))) return [];
  return (await fs.readDir(folder)).map((entry) => ({
    name: entry.name,
    path: entry.path,
    size: entry.size,
    modified: Number(entry.mtime),
    isFolder: entry.isDirectory(),
  }));
}

export const readText = (path) => fs.readFile(path, 'utf8');

export const removeEntry = (path) => fs.unlink(path);

/** Calls `listener` when a share may have come. Returns a function that stops. */
export function onPossibleShare(listener) {
  const subscriptions = [
    AppState.addEventListener(
      'change',
      (now) => now === 'active' && listener(),
    ),
    // On an iPad, "Open in" can come while the app is on screen.
    Linking.addEventListener('url', () => listener()),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
