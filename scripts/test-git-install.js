// `npm run test:git-install`. It is not part of `npm test`, because npm installs
// every package twice and builds the app from nothing for it.
const {installChromium} = require('./install-chromium');
const {installPackages} = require('./install-packages');
const {runMain, runNode} = require('./run');

runMain(() => {
  installPackages();
  installChromium();
  runNode('node_modules/jest/bin/jest.js', ['browser/installed.test.js'], {
    env: {INSTALL_FROM: 'git'},
  });
});
