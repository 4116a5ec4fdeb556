/** A failed job. `code` and `details` are listed in docs/media-engine.md. */
export class MediaError extends Error {
  constructor(code, details = {}) {
    super(details.reason ? `${code}: ${details.reason}` : code);
    this.name = 'MediaError';
    this.code = code;
    this.details = details;
  }
}

export const unreadable = (reason) => new MediaError('unreadable', {reason});

// By name, since each on-demand bundle has its own copy of the class.
export const toMediaError = (error) =>
  error?.name === 'MediaError' ? error : unreadable(String(error));
