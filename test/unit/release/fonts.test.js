import fs from 'node:fs';

import {
  listXcodeResources,
  readCompactXml,
  readProjectFile,
  resolveProjectPath,
} from './projectFiles';

const fontFileNames = fs
  .readdirSync(resolveProjectPath('assets/fonts'))
  .filter(fileName => fileName.endsWith('.ttf'));

test('Gradle packages the assets directory', () => {
  expect(readProjectFile('android/app/build.gradle')).toContain(
    'assets.srcDir "../../assets"',
  );
});

test.each(fontFileNames)('%s is an Xcode resource', fileName => {
  expect(listXcodeResources()).toContain(fileName);
});

test.each(fontFileNames)('%s is listed in UIAppFonts', fileName => {
  const [appFonts] = readCompactXml('ios/Fourply/Info.plist').match(
    /<key>UIAppFonts<\/key><array>.*?<\/array>/,
  );

  expect(appFonts).toContain(`<string>${fileName}</string>`);
});
