// Nothing here compiles android/ or ios/, so these tests hold the settings that
// a template upgrade or a new library could silently undo.
import fs from 'node:fs';
import path from 'node:path';
import app from '../../../app.json';
import manifest from '../../../package.json';
import {ROOT} from '../../../scripts/run';

const ANDROID = 'android/app/src/main';
const IOS = `ios/${app.name}`;

const read = (name) => fs.readFileSync(path.join(ROOT, name), 'utf8');

function permissionsIn(file) {
  const tags = read(file).match(/<uses-permission[^>]*>/g) ?? [];
  return tags.map((tag) => ({
    name: tag.match(/android:name="(?:android\.permission\.)?([^"]+)"/)[1],
    removed: tag.includes('tools:node="remove"'),
  }));
}

test('both projects start the component that the app registers', () => {
  expect(
    read(`${ANDROID}/java/app/referencemoodboard/MainActivity.kt`),
  ).toContain(`getMainComponentName(): String = "${app.name}"`);
  expect(read(`${IOS}/AppDelegate.swift`)).toContain(
    `withModuleName: "${app.name}"`,
  );
});

test('both projects compile SQLite with FTS5', () => {
  expect(read('android/gradle.properties')).toMatch(
    /^quickSqliteFlags=.*-DSQLITE_ENABLE_FTS5/m,
  );
  expect(read('ios/Podfile')).toContain("'SQLITE_ENABLE_FTS5=1'");
});

test('Android asks for no permission that the manual does not list', () => {
  const permissions = Object.keys(manifest.dependencies)
    .flatMap((name) =>
      ['AndroidManifest.xml', 'AndroidManifestNew.xml'].map(
        (file) => `node_modules/${name}/android/src/main/${file}`,
      ),
    )
    .filter((file) => fs.existsSync(path.join(ROOT, file)))
    .concat(`${ANDROID}/AndroidManifest.xml`)
    .flatMap(permissionsIn);

  const merged = new Set(permissions.map(({name}) => name));
  permissions
    .filter(({removed}) => removed)
    .forEach(({name}) => merged.delete(name));

  const listed = read('docs/phone.md').match(/^\| Permissions.*/m)[0];
  expect([...merged].sort()).toEqual(
    listed.match(/(?<=`)[A-Z_]+(?=`)/g).sort(),
  );
});

test('the library stays out of cloud backups and the Files app', () => {
  expect(read(`${ANDROID}/AndroidManifest.xml`)).toContain(
    'android:allowBackup="false"',
  );
  expect(read(`${IOS}/Info.plist`)).not.toContain('UIFileSharingEnabled');
});

test('the Xcode project defines every object that it refers to', () => {
  const project = read(`${IOS}.xcodeproj/project.pbxproj`);
  const used = new Set(project.match(/\b[0-9A-F]{24}\b/g));
  const defined = project.match(/(?<=^\t\t)[0-9A-F]{24}\b/gm);
  expect(defined.sort()).toEqual([...used].sort());
});

test('both projects cover the app switcher under the names that the app calls', () => {
  const kotlin = (name) =>
    read(`${ANDROID}/java/app/referencemoodboard/${name}.kt`);
  expect(kotlin('MainApplication')).toContain('add(SwitcherCoverPackage())');
  expect(kotlin('SwitcherCover')).toMatch(
    /fun setCovered[^]*NAME = "SwitcherCover"/,
  );
  expect(read(`${IOS}/AppDelegate.swift`)).toContain(
    'forKey: "coverInSwitcher"',
  );
  expect(read(`${IOS}/Info.plist`)).toContain('NSFaceIDUsageDescription');
});

// A web page's upload field offers the camera, and the share sheet "Save Image".
test.each(['Camera', 'Microphone', 'PhotoLibraryAdd'])(
  'iOS has the %s text, without which it ends the app',
  (name) => {
    expect(read(`${IOS}/Info.plist`)).toMatch(
      new RegExp(`<key>NS${name}UsageDescription</key>\\s*<string>\\w`),
    );
  },
);
