const path = require('node:path');
const {DefinePlugin} = require('webpack');

const projectDirectory = path.join(__dirname, '..');

// These packages publish JSX or worklets, which need Babel.
const TRANSPILED_PACKAGES =
  /node_modules[\\/]react-native-(gesture-handler|keyboard-controller|reanimated|toast-message|worklets)[\\/]/;

module.exports = (env, {mode}) => ({
  context: projectDirectory,
  entry: './dev/index.js',
  output: {path: path.join(projectDirectory, 'build/web'), clean: true},
  devtool: mode === 'development' && 'cheap-module-source-map',
  resolve: {
    alias: {'react-native$': 'react-native-web'},
    extensions: ['.web.js', '.js', '.json'],
  },
  module: {
    parser: {javascript: {importExportsPresence: 'error'}},
    rules: [
      {test: /\.m?js$/, resolve: {fullySpecified: false}},
      {
        test: /\.js$/,
        include: [
          __dirname,
          path.join(projectDirectory, 'src'),
          TRANSPILED_PACKAGES,
        ],
        loader: 'babel-loader',
        options: {
          cacheDirectory: true,
          envName: mode,
          sourceType: 'unambiguous',
        },
      },
      {test: /\.(png|ttf)$/, type: 'asset/resource'},
    ],
  },
  plugins: [new DefinePlugin({__DEV__: mode === 'development'})],
  performance: {hints: false},
  stats: 'errors-warnings',
  devServer: {
    host: '127.0.0.1',
    port: process.env.PORT ?? 8080,
    static: path.join(__dirname, 'public'),
  },
});
