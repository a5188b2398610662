import {version} from '../../../package.json';
import {listCaptures, readProjectFile, readXcodeProject} from './projectFiles';

test('versionName equals the version in package.json', () => {
  expect(readProjectFile('android/app/build.gradle')).toContain(
    `versionName "${version}"`,
  );
});

test('MARKETING_VERSION equals the version in package.json for Debug and Release', () => {
  expect(
    listCaptures(readXcodeProject(), /MARKETING_VERSION = (.+);/g),
  ).toEqual([version, version]);
});
