// react-native-video without a picture. A test fires its events and reads `seeks`.
const {nativeView} = require('../support/native-view');

const seeks = [];

const Video = nativeView('Video', {
  declarations: [
    'react-native-video/src/types/video.ts',
    'react-native-video/src/types/events.ts',
  ],
  methods: {
    seek(seconds) {
      if (!Number.isFinite(seconds)) throw new Error('Time is not a number');
      seeks.push(seconds);
    },
  },
});

module.exports = {__esModule: true, default: Video, seeks};
