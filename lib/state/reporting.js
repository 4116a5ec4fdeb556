// The only callers of Analytics and CrashReporter. No text of the user's gets through.
import {Analytics, CrashReporter} from '../platform/reporters';
import {currentSettings} from './current-settings';

const PLACE_IN_CODE = /[\w.-]+:\d+:\d+(?=\)?$)/gm;

export function recordImport({added, skipped}) {
  if (!currentSettings().analytics) return;
  Analytics.track('import', {added: added.length, skipped: skipped.length});
}

/** The message is left out, since it may quote a file name or a note. */
export function reportError(thrown) {
  if (!currentSettings().crashReports) return;
  const {name, message, stack} = thrown instanceof Error ? thrown : {};
  CrashReporter.report({
    type: name ?? typeof thrown,
    places: stack?.replace(message, '').match(PLACE_IN_CODE) ?? [],
  });
}
