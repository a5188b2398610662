const fs = require('node:fs');
const path = require('node:path');

const sourceDirectory = path.join(__dirname, 'src');

// One `~name` alias for each directory under src/.
const alias = Object.fromEntries(
  fs
    .readdirSync(sourceDirectory, {withFileTypes: true})
    .filter(entry => entry.isDirectory())
    .map(({name}) => [`~${name}`, path.join(sourceDirectory, name)]),
);

module.exports = api => {
  // Webpack reports a missing export only when it receives ES modules.
  const isWebpack = api.caller(caller => caller?.name === 'babel-loader');

  return {
    presets: [
      [
        'module:@react-native/babel-preset',
        {disableImportExportTransform: isWebpack},
      ],
    ],
    plugins: [
      // Memoizes components and hooks. It must run before other plugins.
      'react-compiler',
      ['module-resolver', {alias}],
      'react-native-worklets/plugin',
    ],
  };
};
