// Stand-ins for lib/platform/reporters.js, which record their calls in memory.
export const recorded = {events: [], crashes: []};

export const Analytics = {
  track: (event, counts) => recorded.events.push({event, ...counts}),
};

export const CrashReporter = {report: (crash) => recorded.crashes.push(crash)};
