import fs from 'node:fs';
import path from 'node:path';

export const resolveProjectPath = (...segments) =>
  path.join(__dirname, '../../..', ...segments);

export const readProjectFile = relativePath =>
  fs.readFileSync(resolveProjectPath(relativePath), 'utf8');

/** Returns an XML file without comments or whitespace between tags. */
export const readCompactXml = relativePath =>
  readProjectFile(relativePath)
    .replace(/<!--.*?-->/gs, '')
    .replace(/>\s+</g, '><');

/** Returns the first capture group of every match of pattern in text. */
export const listCaptures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

export const readXcodeProject = () =>
  readProjectFile('ios/Fourply.xcodeproj/project.pbxproj');

/** Returns the file names in the Xcode target's Resources build phase. */
export const listXcodeResources = () =>
  listCaptures(readXcodeProject(), /\/\* (\S+) in Resources \*\/,/g);
