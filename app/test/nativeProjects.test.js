// No SDK compiles the native projects in CI, so this reads them for what the libraries need at run time.
import fs from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import { displayName, name as moduleName } from '../app.json';
import manifest from '../package.json';
import { LANGUAGES } from '../src/rules/words/languages';

const at = (...parts) => path.resolve(__dirname, '..', ...parts);
const read = (...parts) => fs.readFileSync(at(...parts), 'utf8');
// The planner speaks a language whether or not the native projects declare it.
const languages = fs.readdirSync(at('ios/LegalCasePlanner')).flatMap((folder) => folder.match(/^.+(?=\.lproj$)/) ?? []);
const fonts = fs.readdirSync(at('assets/fonts')).filter((file) => file.endsWith('.ttf'));

test('op-sqlite is built with encryption and full-text search', () => {
  // Its podspec and its Gradle file both read the package.json above the native project.
  expect(manifest['op-sqlite']).toEqual({ sqlcipher: true, fts5: true });
});

test('both projects carry the app’s version', () => {
  expect(read('android/app/build.gradle')).toContain(`versionName "${manifest.version}"`);
  const marketed = read('ios/LegalCasePlanner.xcodeproj/project.pbxproj').match(/(?<=MARKETING_VERSION = ).*(?=;)/g);
  expect(marketed).toEqual([manifest.version, manifest.version]);
});

describe('iOS', () => {
  const info = plist.parse(read('ios/LegalCasePlanner/Info.plist'));
  const delegate = read('ios/LegalCasePlanner/AppDelegate.swift');
  const { objects } = xcode.project(at('ios/LegalCasePlanner.xcodeproj/project.pbxproj')).parseSync().hash.project;
  const filesOf = (phase) =>
    Object.values(objects[phase])[0]
      .files.map(({ value }) => objects.PBXBuildFile[value].fileRef)
      .flatMap((id) => objects.PBXVariantGroup[id]?.children.map(({ value }) => value) ?? id)
      .map((id) => at('ios', objects.PBXFileReference[id].path.replaceAll('"', '')));

  test('is named, starts the registered component, and shows the splash screen', () => {
    expect(info.CFBundleDisplayName).toBe(displayName);
    expect(delegate).toContain(`withModuleName: "${moduleName}"`);
    expect(delegate).toContain(`RNBootSplash.initWithStoryboard("${info.UILaunchStoryboardName}"`);
    expect(filesOf('PBXResourcesBuildPhase')).toContain(at(`ios/LegalCasePlanner/${info.UILaunchStoryboardName}.storyboard`));
  });

  test('builds our own modules and the fonts, from files that exist', () => {
    const built = [...filesOf('PBXSourcesBuildPhase'), ...filesOf('PBXResourcesBuildPhase')];
    expect(built).toEqual(
      expect.arrayContaining([
        ...['Lock', 'Reminders'].map((name) => at(`ios/LegalCasePlanner/Planner${name}.m`)),
        ...fonts.map((font) => at('assets/fonts', font)),
      ])
    );
    expect(built.filter((file) => !fs.existsSync(file))).toEqual([]);
    expect(new Set(info.UIAppFonts)).toEqual(new Set(fonts));
  });

  test.each(['Calendars', 'CalendarsFullAccess', 'Reminders', 'RemindersFullAccess', 'Camera', 'Contacts', 'FaceID', 'PhotoLibrary', 'LocalNetwork'])(
    'says why it asks for %s',
    (permission) => expect(info[`NS${permission}UsageDescription`]).toMatch(/\w+ \w+.*\.$/)
  );

  test('declares the languages that it has texts in, and none that the planner lacks', () => {
    expect(Object.keys(LANGUAGES)).toEqual(expect.arrayContaining(languages));
    expect(info.CFBundleLocalizations).toEqual(languages);
    expect(new Set(Object.values(objects.PBXProject)[0].knownRegions)).toEqual(new Set(['Base', ...languages]));
  });

  test.each(languages)('gives each of its reasons in %s', (language) => {
    const file = `ios/LegalCasePlanner/${language}.lproj/InfoPlist.strings`;
    const reasons = read(file)
      .trim()
      .split('\n')
      .map((line) => line.match(/^"(\w+)" = "([^"]+\.)";$/).slice(1));
    expect(filesOf('PBXResourcesBuildPhase')).toContain(at(file));
    expect(reasons.map(([key]) => key)).toEqual(Object.keys(info).filter((key) => key.endsWith('UsageDescription')));
    expect(reasons.filter(([key, reason]) => reason === info[key])).toEqual(language === 'en' ? reasons : []);
  });

  test('has one scene, which shows the window that React Native started in without it', () => {
    const { UIApplicationSupportsMultipleScenes, UISceneConfigurations } = info.UIApplicationSceneManifest;
    const [{ UISceneDelegateClassName }] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const [appDelegate, sceneDelegate] = delegate.split(`class ${UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '')}:`);
    expect(UIApplicationSupportsMultipleScenes).toBe(false);
    expect(appDelegate).toMatch(/var window[^]*didFinishLaunchingWithOptions[^]*startReactNative/);
    expect(sceneDelegate).toMatch(/AppDelegate\)\?\.window\s+window\?\.windowScene = windowScene[^]*makeKeyAndVisible/);
  });

  test('raises every pod target, resource bundles too, and imports no framework that is gone', () => {
    expect(read('ios/Podfile')).toMatch(/react_native_post_install[^]*pods_project\.targets[^]*min_ios_version_supported/);
    expect(read('../node_modules/react-native-contacts/ios/RCTContacts/RCTContacts.mm')).not.toContain('AssetsLibrary');
  });

  test('has React Native measure again when the window is resized', () => {
    expect(delegate).toMatch(/window = MeasuredWindow[^]*layoutSubviews[^]*post\(name: UIDevice.orientationDidChangeNotification/);
    expect(read('../node_modules/react-native/React/CoreModules/RCTDeviceInfo.mm')).toMatch(
      /@selector\(interfaceFrameDidChange\)\s+name:UIDeviceOrientationDidChangeNotification/
    );
  });

  test('may send time-sensitive notifications, in both builds', () => {
    const files = Object.values(objects.XCBuildConfiguration).flatMap(({ buildSettings }) => buildSettings?.CODE_SIGN_ENTITLEMENTS ?? []);
    expect(files.map((file) => plist.parse(read('ios', file))['com.apple.developer.usernotifications.time-sensitive'])).toEqual([true, true]);
  });

  test('may sync in the background', () => {
    expect(info).toMatchObject({ UIBackgroundModes: ['fetch'], BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'] });
  });

  test('rotates on phone and tablet', () => {
    expect(info.UISupportedInterfaceOrientations).toHaveLength(3);
    expect(info['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });

  test('allows plain HTTP only to the device itself', () => {
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSExceptionDomains: { localhost: { NSExceptionAllowsInsecureHTTPLoads: true } },
    });
  });

  test('keeps the store out of backups before React Native starts', () => {
    expect(delegate).toMatch(/keepStoreOutOfBackups\(\)[^]*startReactNative[^]*appendingPathComponent\("planner"[^]*isExcludedFromBackup = true/);
  });
});

describe('Android', () => {
  const main = (file) => read('android/app/src/main', file);
  const androidManifest = main('AndroidManifest.xml');
  const activity = main('java/org/legalcaseplanner/app/MainActivity.kt');
  const gradle = read('android/app/build.gradle');

  test('is named, starts the registered component, and shows the splash screen', () => {
    expect(main('res/values/strings.xml')).toContain(`>${displayName}<`);
    expect(activity).toContain(`= "${moduleName}"`);
    expect(activity).toMatch(/RNScreensFragmentFactory\(\)\s+RNBootSplash.init\(this, R.style.BootTheme\)\s+super.onCreate/);
  });

  test.each([
    'INTERNET',
    'READ_CALENDAR',
    'WRITE_CALENDAR',
    'READ_CONTACTS',
    'WRITE_CONTACTS',
    'POST_NOTIFICATIONS',
    'USE_BIOMETRIC',
    'USE_EXACT_ALARM',
  ])('declares %s', (permission) => expect(androidManifest).toContain(`<uses-permission android:name="android.permission.${permission}"`));

  test('ends its own window and each Modal’s above the keyboard, and builds the lock', () => {
    const application = main('java/org/legalcaseplanner/app/MainApplication.kt');
    expect(activity).toContain('window.endAboveKeyboard()');
    expect(application).toContain('addExtraWindowEventListener(ModalsAboveKeyboard)');
    expect(read('../node_modules/react-native/ReactAndroid/src/main/java/com/facebook/react/views/modal/ReactModalHostView.kt')).toContain(
      'onExtraWindowCreate(window)'
    );
    expect(application).toContain('+ PlannerPackage()');
    expect(gradle).toContain('androidx.biometric:biometric');
  });

  test('hides a locked planner from the pause until after the return', () => {
    const lock = main('java/org/legalcaseplanner/app/PlannerLock.kt');
    expect(lock).toMatch(/fun onHostPause\(\) \{[^}]*if \(concealed\) setContentAlpha\(0f\)/);
    expect(lock).toMatch(/fun onHostResume\(\) \{[^}]*runOnUiThread\(showContent/);
  });

  test('has the calendar library write its dates in Western digits', () => {
    const source = read('../node_modules/react-native-calendar-events/android/src/main/java/com/calendarevents/RNCalendarEvents.java');
    expect(new Set(source.match(/new SimpleDateFormat\(.*/g).map((call) => call.endsWith('Locale.US);')))).toEqual(new Set([true]));
  });

  test('asks for no camera permission, and leaves the document viewer its provider’s authority', () => {
    // Once it is declared, the system's camera app does not open until it is granted.
    expect(androidManifest).not.toContain('permission.CAMERA');
    const webView = (file) => read('../node_modules/react-native-webview/android', file);
    const provider = webView('build.gradle').match(/namespace "(.+)"/)[1] + webView('src/main/AndroidManifest.xml').match(/\.\w+FileProvider/)[0];
    expect(androidManifest).toMatch(new RegExp(`<provider android:name="${provider}"[^>]* tools:node="remove"`));
  });

  test('offers the same languages as iOS, outlives a change of them, and has no text of its own to translate', () => {
    expect(androidManifest).toContain('android:localeConfig="@xml/locales_config"');
    expect(main('res/xml/locales_config.xml').match(/(?<=<locale android:name=")[^"]+/g)).toEqual(languages);
    expect(androidManifest).toMatch(/configChanges="[^"]*layoutDirection\|locale/);
    expect(main('res/values/strings.xml')).not.toMatch(/<string (?![^>]*translatable="false")/);
  });

  test('keeps the phone’s region when the app has a language of its own', () => {
    expect(main('java/org/legalcaseplanner/app/PlannerLock.kt')).toContain('PlannerRegion(reactContext)');
    expect(main('java/org/legalcaseplanner/app/PlannerRegion.kt')).toMatch(
      /"PlannerRegion"[^]*SynchronousMethod = true\)\s+fun read[^]*systemLocales/
    );
    expect(read('src/services/platform/locale.js')).toMatch(/getCountry\(\)[^]*\.\.\.NativeModules\.PlannerRegion\?\.read\(\)/);
  });

  test('can see mail apps', () => {
    expect(androidManifest).toMatch(/<queries>[^]*action.SENDTO" \/>\s*<data android:scheme="mailto"/);
  });

  test('names only resources that exist', () => {
    const named = [...androidManifest.matchAll(/"@(xml|mipmap)\/(\w+)"/g)].map(([, kind, name]) => `${kind}[^/]*/${name}\\.`);
    const resources = fs.readdirSync(at('android/app/src/main/res'), { recursive: true }).join('\n').replaceAll('\\', '/');
    expect(named).toHaveLength(4);
    for (const resource of [...named, 'drawable/ic_notification\\.']) expect(resources).toMatch(new RegExp(resource));
  });

  test('finds the hoisted packages, the fonts and the .env file', () => {
    const fromSettings = [...read('android/settings.gradle').matchAll(/includeBuild\(["'](.+?)["']\)/g)].map(([, folder]) => folder);
    const nodeModules = gradle.match(/nodeModules = "\$rootDir\/(.+)"/)[1];
    const fromApp = [...gradle.matchAll(/"\$nodeModules\/([^"%]+)/g)].map(([, folder]) => `${nodeModules}/${folder}`);
    const assets = `app/${gradle.match(/assets.srcDirs \+= "(.+)"/)[1]}/fonts`;
    expect([...fromSettings, ...fromApp, assets].map((folder) => fs.existsSync(at('android', folder)))).toEqual(Array(7).fill(true));
    expect(gradle).toContain('/dotenv.gradle');
  });

  test('keeps its data out of cloud backup and device transfer', () => {
    expect(androidManifest).toContain('android:allowBackup="false"');
    expect(androidManifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    for (const way of ['cloud-backup', 'device-transfer']) {
      const rules = main('res/xml/data_extraction_rules.xml').match(new RegExp(`<${way}>([^]*)</${way}>`))[1];
      for (const domain of ['root', 'file', 'database', 'sharedpref']) expect(rules).toContain(`<exclude domain="${domain}" path="." />`);
    }
  });

  test('allows plain HTTP only to the device itself', () => {
    const config = main('res/xml/network_security_config.xml');
    expect(androidManifest).toContain('android:networkSecurityConfig="@xml/network_security_config"');
    expect(config).toContain('<base-config cleartextTrafficPermitted="false" />');
    expect([...config.matchAll(/>([^<>]+)<\/domain>/g)].map(([, host]) => host)).toEqual(['localhost', '127.0.0.1']);
  });

  test('signs only the debug build with the debug key', () => {
    expect([...gradle.matchAll(/(\w+) \{\s+signingConfig (.+)/g)].map(([, type, key]) => [type, key])).toEqual([
      ['debug', 'signingConfigs.debug'],
      ['release', 'signingConfigs.findByName("release")'],
    ]);
  });
});

const PATCHED = [
  '@shopify/flash-list',
  ...['calendar-events', 'contacts', 'file-access', 'html-to-pdf', 'image-picker', 'keychain', 'mail', 'print'].map((name) => `react-native-${name}`),
];

describe.each(PATCHED)('the patch of %s', (library) => {
  const patch = () => read(`../patches/${library.replace('/', '+')}+${manifest.dependencies[library]}.patch`);

  test('gives its reason', () => expect(patch()).toMatch(/^# \w+/));

  test('is applied', () => {
    const [, ...files] = patch().split(/^diff --git .*\n/m);
    expect(files).not.toEqual([]);
    for (const diff of files) {
      const installed = read('..', diff.match(/^\+\+\+ b\/(.+)/m)[1]);
      for (const hunk of diff.split(/^@@.*\n/m).slice(1)) {
        const patched = hunk.replace(/^[-\\].*\n/gm, '').replace(/^./gm, '');
        expect(installed.includes(patched.trimEnd())).toBe(true);
      }
    }
  });
});
