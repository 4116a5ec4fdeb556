// react-native-pdf without pages. A test fires its events.
const {nativeView} = require('../support/native-view');

const Pdf = nativeView('Pdf', {declarations: ['react-native-pdf/index.d.ts']});

module.exports = {__esModule: true, default: Pdf};
