import {duringSystemUi} from './away';
import {sourceOfFile} from './file-source.web';
import {handleOfLink} from './linked-files.web';
import {chooseFiles} from './pickers.web';
import {isSystemFolder} from './read-tree';

export const canLink = Boolean(window.showOpenFilePicker);

const whenCancelled = (value) => (error) => {
  if (error.name === 'AbortError') return value;
  throw error;
};

const grantOf = (handle) => ({name: handle.name, handle});

/** Resolves to grants for `savePlace`, none when cancelled. */
export const grantFiles = () =>
  duringSystemUi(window.showOpenFilePicker({multiple: true})).then(
    (handles) => handles.map(grantOf),
    whenCancelled([]),
  );

/** Resolves to a grant, or null when cancelled. It opens `near` a linked file. */
export async function grantFolder(near) {
  const startIn = near && (await handleOfLink(near).catch(() => undefined));
  return duringSystemUi(
    window.showDirectoryPicker({mode: 'read', startIn}),
  ).then(grantOf, whenCancelled(null));
}

/** Resolves to the sources in a folder to be copied, or null when cancelled. */
export async function pickFolder() {
  const sources = await chooseFiles({webkitdirectory: true});
  if (sources.length === 0) return null;
  const pathOf = ({blob}) => blob.webkitRelativePath;
  return sources
    .sort((a, b) =>
      pathOf(a).localeCompare(pathOf(b), undefined, {numeric: true}),
    )
    .map((source) =>
      sourceOfFile(source.blob, {
        folders: pathOf(source).split('/').slice(0, -1),
      }),
    )
    .filter(({folders}) => !folders.slice(1).some(isSystemFolder));
}
