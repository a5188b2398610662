import fs from 'node:fs';

import {
  listCaptures,
  listXcodeResources,
  readCompactXml,
  resolveProjectPath,
} from './projectFiles';

describe('Info.plist', () => {
  const infoPlist = readCompactXml('ios/Fourply/Info.plist');

  test('has no permission usage description', () => {
    expect(infoPlist).not.toContain('UsageDescription');
  });

  test('excludes AsyncStorage from backup', () => {
    expect(infoPlist).toContain(
      '<key>RCTAsyncStorageExcludeFromBackup</key><true/>',
    );
  });
});

describe('the privacy manifest', () => {
  const privacyManifest = readCompactXml('ios/Fourply/PrivacyInfo.xcprivacy');

  test('is an Xcode resource', () => {
    expect(listXcodeResources()).toContain('PrivacyInfo.xcprivacy');
  });

  test('declares no data collection', () => {
    expect(privacyManifest).toContain(
      '<key>NSPrivacyCollectedDataTypes</key><array/>',
    );
  });

  test('declares no tracking', () => {
    expect(privacyManifest).toContain('<key>NSPrivacyTracking</key><false/>');
  });

  test.each([
    '@react-native-async-storage/async-storage/apple',
    'react-native/React/Resources',
    'react-native/ReactCommon/react/timing',
  ])('declares the required-reason APIs of %s', directory => {
    const listStrings = xml => listCaptures(xml, /<string>(.*?)<\/string>/g);
    const expected = listStrings(
      readCompactXml(`node_modules/${directory}/PrivacyInfo.xcprivacy`),
    );

    expect(listStrings(privacyManifest)).toEqual(
      expect.arrayContaining(expected),
    );
  });
});

test('the App Store icon is 1024 pixels square with no alpha channel', () => {
  const RGB_COLOR_TYPE = 2;
  const png = fs.readFileSync(
    resolveProjectPath(
      'ios/Fourply/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    ),
  );
  const header = {
    width: png.readUInt32BE(16),
    height: png.readUInt32BE(20),
    colorType: png.readUInt8(25),
  };

  expect(header).toEqual({
    width: 1024,
    height: 1024,
    colorType: RGB_COLOR_TYPE,
  });
});
