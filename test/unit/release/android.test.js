import fs from 'node:fs';

import {dependencies} from '../../../package.json';
import {
  listCaptures,
  readCompactXml,
  readProjectFile,
  resolveProjectPath,
} from './projectFiles';

const MAIN_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

const listPermissions = manifestPath =>
  listCaptures(
    readCompactXml(manifestPath),
    /<uses-permission[^>]*android:name="([^"]+)"/g,
  );

describe('permissions', () => {
  test('the main manifest requests none', () => {
    expect(listPermissions(MAIN_MANIFEST_PATH)).toEqual([]);
  });

  test('the debug manifest requests only INTERNET', () => {
    expect(
      listPermissions('android/app/src/debug/AndroidManifest.xml'),
    ).toEqual(['android.permission.INTERNET']);
  });

  test('there is no release source set that could add one', () => {
    expect(fs.existsSync(resolveProjectPath('android/app/src/release'))).toBe(
      false,
    );
  });

  const dependencyManifestPaths = [
    'node_modules/react-native/ReactAndroid/src/main/AndroidManifest.xml',
    ...Object.keys(dependencies)
      .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(manifestPath => fs.existsSync(resolveProjectPath(manifestPath))),
  ];

  test.each(dependencyManifestPaths)('%s requests none', manifestPath => {
    expect(listPermissions(manifestPath)).toEqual([]);
  });
});

describe('backup', () => {
  const manifest = readCompactXml(MAIN_MANIFEST_PATH);

  test('the manifest disables it', () => {
    expect(manifest).toContain('android:allowBackup="false"');
  });

  test('the manifest references the data extraction rules', () => {
    expect(manifest).toContain(
      'android:dataExtractionRules="@xml/data_extraction_rules"',
    );
  });

  test.each(['cloud-backup', 'device-transfer'])(
    '%s excludes the app data',
    sectionName => {
      const rules = readCompactXml(
        'android/app/src/main/res/xml/data_extraction_rules.xml',
      );
      const [section] = rules.match(`<${sectionName}>.*</${sectionName}>`);

      expect(
        listCaptures(section, /<exclude domain="(\w+)" path="\."/g),
      ).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
    },
  );
});

describe('release signing', () => {
  const buildScript = readProjectFile('android/app/build.gradle');

  test('never uses the debug key', () => {
    expect(listCaptures(buildScript, /signingConfigs\.(\w+)/g)).toEqual([
      'release',
    ]);
  });

  test.each(['storeFile', 'storePassword', 'keyAlias', 'keyPassword'])(
    'reads %s from a Gradle property',
    settingName => {
      expect(buildScript).toMatch(
        new RegExp(`${settingName} .*property\\("FOURPLY_UPLOAD_`),
      );
    },
  );

  test('has no credentials in gradle.properties', () => {
    expect(readProjectFile('android/gradle.properties')).not.toContain(
      'FOURPLY_UPLOAD_',
    );
  });
});
