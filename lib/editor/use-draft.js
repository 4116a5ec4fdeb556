import {useState} from 'react';

import {updateReferences} from '../db';
import {
  ensurePicture,
  exportPicture,
  isEdited,
  NO_EDITS,
  recipeKey,
  recipeOf,
} from '../picture';
import {shareFile} from '../platform/share';
import {explainExportFailure, saving} from '../ui/failures';
import {showToast} from '../ui/overlays/toasts';

/** The recipe being worked on. `busy` names the action that is under way. */
export function useDraft(reference, onSaved) {
  const [recipe, setRecipe] = useState(() => recipeOf(reference));
  const [busy, setBusy] = useState(null);
  const draft = {...reference, editRecipe: recipe};
  const edited = isEdited(draft);

  const run = (name, action) => () => {
    if (busy) return;
    setBusy(name);
    action().finally(() => setBusy(null));
  };

  return {
    recipe,
    setRecipe,
    busy,
    edited,
    changed:
      recipeKey(reference, recipe) !==
      recipeKey(reference, reference.editRecipe),
    reset: () => setRecipe(NO_EDITS),
    save: run('save', async () => {
      // So that the lightbox has it at once. A failure here is shown there.
      await ensurePicture(draft, 'thumbnail').catch(() => {});
      const editRecipe = edited ? recipe : null;
      if (await saving(updateReferences([reference.id], {editRecipe}))) {
        onSaved();
      }
    }),
    exportCopy: run('export', () =>
      exportPicture(draft)
        .then(shareFile)
        .catch((error) => showToast(explainExportFailure(error))),
    ),
  };
}
