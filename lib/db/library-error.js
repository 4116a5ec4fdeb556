/** A refusal that the user can act on. `code` names its message. */
export class LibraryError extends Error {
  constructor(code) {
    super(code);
    this.name = 'LibraryError';
    this.code = code;
  }
}

/** Whether SQLite's error says that the file is not a sound database. */
export const isDamage = (error) =>
  /not a database|malformed|SQLite3? (database|db)\b/.test(error.message);
