/** Calls `listener` with each error that nothing caught. Returns a function that stops it. */
export function onUncaughtError(listener) {
  const {ErrorUtils} = global;
  const usual = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) => {
    listener(error);
    usual(error, fatal);
  });
  return () => ErrorUtils.setGlobalHandler(usual);
}
