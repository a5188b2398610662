const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const PLATFORMS = ['ios', 'android'];

/**
 * Bundles index.js into build/<platform>/ with the Metro options of the Gradle
 * and Xcode release builds, and returns the paths of the output files.
 */
const buildJavaScriptBundle = platform => {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;

  fs.mkdirSync(outputDirectory, {recursive: true});
  execFileSync(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);

  return {bundlePath, sourceMapPath};
};

module.exports = {PLATFORMS, buildJavaScriptBundle};
