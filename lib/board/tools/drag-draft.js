/** A drag that shows `draftAt(boardPoint)` as it goes, and gives the last to `finish`. */
export function dragDraft(stage, draftAt, finish) {
  const cancel = () => stage.update({draft: null});
  return {
    move: (point) => stage.update({draft: draftAt(stage.toBoard(point))}),
    end() {
      finish(stage.draft);
      cancel();
    },
    cancel,
  };
}
