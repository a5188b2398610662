// Writes the data of the Licences screen.
const fs = require('node:fs');
const path = require('node:path');

const {dependencies} = require('../package.json');
const {PLATFORMS, buildJavaScriptBundle} = require('./buildJavaScriptBundle');
const {NON_NPM_SOURCES, readPackageSource} = require('./licenseSources');
const {unwrapText} = require('./unwrapText');

const OUTPUT_PATH = 'src/assets/licenses.json';
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules[\\/](@[^\\/]+[\\/])?[^\\/]+/;

const listBundledPackageDirectories = platform => {
  const {sourceMapPath} = buildJavaScriptBundle(platform);
  const {sources} = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  return sources
    .map(modulePath => modulePath.match(PACKAGE_DIRECTORY_PATTERN)?.[0])
    .filter(Boolean);
};

const groupByLicenseText = sources => {
  const entryByText = new Map();
  for (const {packages, license, textPath} of sources) {
    const text = unwrapText(fs.readFileSync(textPath, 'utf8'));
    const previousPackages = entryByText.get(text)?.packages ?? [];
    entryByText.set(text, {
      packages: [...new Set([...previousPackages, ...packages])],
      license,
      text,
    });
  }
  return [...entryByText.values()];
};

// Autolinking ships a dependency's native code even if no module imports it.
const packageDirectories = new Set([
  ...Object.keys(dependencies).map(name => path.resolve('node_modules', name)),
  ...PLATFORMS.flatMap(listBundledPackageDirectories),
]);
const entries = groupByLicenseText([
  ...[...packageDirectories].sort().map(readPackageSource),
  ...NON_NPM_SOURCES,
]);

fs.writeFileSync(OUTPUT_PATH, JSON.stringify(entries));
console.log(`${OUTPUT_PATH}: ${entries.length} license texts`);
