/** A refusal that the user can act on. `code` names its message. */
export class LibraryError extends Error {
  constructor(code) {
    super(code);
    this.name = 'LibraryError';
    this.code = code;
  }
}
