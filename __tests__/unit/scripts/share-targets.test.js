// Nothing here compiles the native side of sharing, so these tests check that
// its files parse, and agree with each other and with the JavaScript.
import fs from 'node:fs';
import path from 'node:path';
// eslint-disable-next-line import/no-unresolved -- the resolver does not read a package's exports
import {parse} from '@bacons/xcode/json';
import plist from '@expo/plist';
import {XMLParser} from 'fast-xml-parser';

import {ROOT} from '../../../scripts/run';

const KOTLIN = 'android/app/src/main/java/app/referencemoodboard';
const SWIFT = 'ios/ShareExtension/ShareViewController.swift';

const read = (name) => fs.readFileSync(path.join(ROOT, name), 'utf8');
const readPlist = (name) => plist.parse(read(`ios/${name}`));

const {objects, rootObject} = parse(
  read('ios/ReferenceMoodboard.xcodeproj/project.pbxproj'),
);
const all = (ids) => ids.map((id) => objects[id]);
const [app, extension] = all(objects[rootObject].targets);
const phaseOf = (target, wanted) =>
  all(target.buildPhases).find(({isa}) => isa === wanted);
const filesOf = (phase) =>
  all(phase.files).map(({fileRef}) => objects[fileRef]);
const settingsOf = (target, configuration) =>
  all(objects[target.buildConfigurationList].buildConfigurations).find(
    ({name}) => name === configuration,
  ).buildSettings;

test('the iOS app builds and embeds its Share Extension', () => {
  expect(extension.productType).toBe('com.apple.product-type.app-extension');
  expect(all(app.dependencies).map(({target}) => objects[target])).toEqual([
    extension,
  ]);
  const embed = phaseOf(app, 'PBXCopyFilesBuildPhase');
  // 13 is the PlugIns folder.
  expect(embed.dstSubfolderSpec).toBe(13);
  expect(filesOf(embed)).toEqual([objects[extension.productReference]]);
  expect(
    filesOf(phaseOf(extension, 'PBXSourcesBuildPhase')).map(
      (file) => file.path,
    ),
  ).toEqual([path.basename(SWIFT)]);
});

describe.each(['Debug', 'Release'])('in a %s build', (configuration) => {
  const outer = settingsOf(app, configuration);
  const inner = settingsOf(extension, configuration);

  test('the extension has the id and versions that the App Store demands', () => {
    expect(inner).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER: `${outer.PRODUCT_BUNDLE_IDENTIFIER}.share`,
      MARKETING_VERSION: outer.MARKETING_VERSION,
      CURRENT_PROJECT_VERSION: outer.CURRENT_PROJECT_VERSION,
      IPHONEOS_DEPLOYMENT_TARGET: outer.IPHONEOS_DEPLOYMENT_TARGET,
    });
  });

  test('both targets, the Swift and the JavaScript name one App Group', () => {
    const [ours, theirs] = [outer, inner].map(
      ({CODE_SIGN_ENTITLEMENTS: file}) =>
        readPlist(file)['com.apple.security.application-groups'],
    );
    expect(theirs).toEqual(ours);
    expect(read(SWIFT)).toContain(`appGroup = "${ours}"`);
    expect(read('lib/platform/inbox.js')).toContain(`APP_GROUP = '${ours}'`);
  });

  test('the extension starts a class that exists', () => {
    const {NSExtension} = readPlist(inner.INFOPLIST_FILE);
    expect(NSExtension.NSExtensionPointIdentifier).toBe(
      'com.apple.share-services',
    );
    const [, name] = NSExtension.NSExtensionPrincipalClass.split('.');
    expect(read(SWIFT)).toContain(`class ${name}: UIViewController`);
  });

  test('"Open in" hands over copies, which the app may remove', () => {
    const info = readPlist(outer.INFOPLIST_FILE);
    expect(info.LSSupportsOpeningDocumentsInPlace).toBe(false);
    expect(info.CFBundleDocumentTypes[0].LSItemContentTypes).toEqual(
      expect.arrayContaining(['public.image', 'public.movie', 'com.adobe.pdf']),
    );
  });
});

test('Android takes one file or many, whether or not the app is running', () => {
  const {manifest} = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  }).parse(read('android/app/src/main/AndroidManifest.xml'), true);
  const {activity} = manifest.application;
  const filter = activity['intent-filter'].find(({data}) => data);

  expect(activity).toMatchObject({exported: 'true', launchMode: 'singleTask'});
  expect(filter.action.map(({name}) => name)).toEqual([
    'android.intent.action.SEND',
    'android.intent.action.SEND_MULTIPLE',
  ]);
  expect(filter.category.name).toBe('android.intent.category.DEFAULT');
  expect(filter.data.map(({mimeType}) => mimeType)).toEqual(
    expect.arrayContaining(['image/*', 'video/*', 'application/pdf']),
  );
  expect(
    read(`${KOTLIN}/MainActivity.kt`).match(/receiveShare\(this, intent\)/g),
  ).toHaveLength(2);
});

test.each([`${KOTLIN}/Inbox.kt`, SWIFT])(
  '%s writes the names that the app looks for',
  (file) => {
    ['"inbox"', '"name"', '"data"', 'part"'].forEach((name) =>
      expect(read(file)).toContain(name),
    );
  },
);
