const path = require('node:path');

module.exports = {
  output: 'export',
  agentRules: false,
  devIndicators: false,
  // babel.config.js is the phone's.
  experimental: {forceSwcTransforms: true},
  outputFileTracingRoot: __dirname,
  webpack(config, {dev, webpack}) {
    Object.assign(config.resolve.alias, {
      'react-native$': 'react-native-web',
      // Paper's own icons ignore its icon setting, and try these three packages.
      '@react-native-vector-icons/material-design-icons':
        require.resolve('./lib/ui/Icon'),
      '@expo/vector-icons/MaterialCommunityIcons': false,
      'react-native-vector-icons/MaterialCommunityIcons': false,
    });
    config.resolve.extensions.unshift('.web.js');
    // CanvasKit's loader also has a path for Node.
    config.resolve.fallback = {
      ...config.resolve.fallback,
      fs: false,
      path: false,
    };
    config.plugins.push(
      new webpack.DefinePlugin({
        __DEV__: JSON.stringify(dev),
        global: 'globalThis',
      }),
    );
    // Without the worklets plugin, gestures run and nothing moves.
    config.module.rules.push({
      test: /\.js$/,
      enforce: 'pre',
      include: [
        path.join(__dirname, 'lib'),
        /node_modules.(react-native-(reanimated|worklets|gesture-handler)|@shopify.react-native-skia)[\\/]/,
      ],
      loader: 'babel-loader',
      options: {
        babelrc: false,
        configFile: false,
        parserOpts: {plugins: ['jsx']},
        plugins: [
          require.resolve('./scripts/babel-inline-icons'),
          'react-native-worklets/plugin',
        ],
      },
    });
    return config;
  },
};
