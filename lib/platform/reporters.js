// Where a service would be connected. As shipped, both send nothing.
// Call them only through lib/state/reporting.js, which obeys the Privacy switches.

/** `track(event, counts)`: an event's name, and an object of numbers. */
export const Analytics = {track() {}};

/** `report({type, places})`: an error's class, and its `file:line:column`s. */
export const CrashReporter = {report() {}};
