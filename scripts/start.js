// `npm start`: installs what is missing, builds what changed and serves it.
const {buildIfChanged} = require('./build');
const {installPackages} = require('./install-packages');
const {runMain} = require('./run');
const {serveApp} = require('./serve');

// After the port check, so that a running copy is never rebuilt from under its user.
runMain(() =>
  serveApp(() => {
    installPackages();
    buildIfChanged();
  }),
);
