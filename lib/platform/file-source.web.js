/** A chosen, dropped or pasted File as a source to import, with further `fields`. */
export const sourceOfFile = (blob, fields) => ({
  name: blob.name,
  // Asking blocks the page for a look at the disk, so not for all at once.
  get size() {
    return blob.size;
  },
  blob,
  ...fields,
});
