// lib/picture/urls for references that have no files: their pictures never arrive.
module.exports = {
  ...jest.requireActual('../../lib/picture/urls'),
  acquireUrl: () => ({loading: new Promise(() => {}), release() {}}),
};
