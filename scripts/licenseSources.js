const fs = require('node:fs');
const path = require('node:path');

const META_LICENSE_PATH = 'node_modules/react-native/LICENSE';

// Packages that are published without their license file.
const LICENSE_PATH_BY_PACKAGE = {
  '@react-native-async-storage/async-storage':
    'scripts/licenseTexts/async-storage.txt',
  '@react-native/assets-registry': META_LICENSE_PATH,
  '@react-native/js-polyfills': META_LICENSE_PATH,
  '@react-native/normalize-colors': META_LICENSE_PATH,
  '@react-native/virtualized-lists': META_LICENSE_PATH,
  'fast-base64-decode': 'scripts/licenseTexts/fast-base64-decode.txt',
  'metro-runtime': META_LICENSE_PATH,
};

// The font, and the native libraries that Gradle and CocoaPods link.
const NON_NPM_SOURCES = [
  {
    packages: ['Poppins'],
    license: 'OFL-1.1',
    textPath: 'assets/fonts/OFL.txt',
  },
  {
    packages: ['Fresco', 'Hermes', 'Yoga'],
    license: 'MIT',
    textPath: META_LICENSE_PATH,
  },
  {
    packages: [
      'AndroidX',
      'fast_float',
      'fbjni',
      'Folly',
      'Kotlin',
      'Material Components for Android',
      'OkHttp',
      'Okio',
      'SoLoader',
    ],
    license: 'Apache-2.0',
    textPath: 'scripts/licenseTexts/apache-2.0.txt',
  },
  {
    packages: ['double-conversion'],
    license: 'BSD-3-Clause',
    textPath: 'scripts/licenseTexts/double-conversion.txt',
  },
  {
    packages: ['glog'],
    license: 'BSD-3-Clause',
    textPath: 'scripts/licenseTexts/glog.txt',
  },
];

const findLicensePath = packageDirectory => {
  const fileName = fs
    .readdirSync(packageDirectory)
    .find(name => /^licen[cs]e/i.test(name));
  if (fileName === undefined) {
    throw new Error(
      `${packageDirectory} has no license file: add it to LICENSE_PATH_BY_PACKAGE`,
    );
  }
  return path.join(packageDirectory, fileName);
};

/** Describes an installed npm package in the format of NON_NPM_SOURCES. */
const readPackageSource = packageDirectory => {
  const {name, license} = require(path.join(packageDirectory, 'package.json'));
  return {
    packages: [name],
    license,
    textPath:
      LICENSE_PATH_BY_PACKAGE[name] ?? findLicensePath(packageDirectory),
  };
};

module.exports = {NON_NPM_SOURCES, readPackageSource};
