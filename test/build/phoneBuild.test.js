// What a release build is made from, short of compiling it. Slow, so it has a command of its own.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { promisify } from 'node:util';

const scratch = mkdtempSync(join(tmpdir(), 'platespeak-build-'));
after(() => rmSync(scratch, { recursive: true }));

const env = {
  ...process.env,
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_PUBLIC_BACKEND_URL: 'https://api.example.com',
};
const expo = (cwd, ...args) =>
  promisify(execFile)(resolve('node_modules/.bin/expo'), args, { cwd, env });
const textOf = (path) => readFileSync(join(scratch, path), 'utf8');

describe('the bundles', () => {
  before(() => expo('app', 'export', '--source-maps', '--output-dir', join(scratch, 'dist')));

  for (const platform of ['ios', 'android']) {
    const folder = `dist/_expo/static/js/${platform}`;
    const fileEnding = (ending) =>
      join(
        folder,
        readdirSync(join(scratch, folder)).find((name) => name.endsWith(ending)),
      );

    test(`${platform} holds the app and the rules, and nothing of dev/ or test/`, () => {
      const { sources } = JSON.parse(textOf(fileEnding('.map')));
      const folders = sources.flatMap((source) => /^\/(\w+)\//.exec(source)?.[1] ?? []);
      assert.deepEqual([...new Set(folders)].sort(), ['app', 'node_modules', 'rules']);
    });

    test(`${platform} is within 6.5 MB of bytecode`, (t) => {
      const { size } = statSync(join(scratch, fileEnding('.hbc')));
      t.diagnostic(`${size} bytes`);
      assert.ok(size <= 6_500_000);
    });
  }
});

describe('the generated native projects', () => {
  // In a copy, so that a teammate's own ios/ and android/ are left alone.
  before(() => {
    cpSync('app', join(scratch, 'app'), {
      recursive: true,
      filter: (path) => !/^app\/(ios|android)$/.test(path),
    });
    symlinkSync(resolve('node_modules'), join(scratch, 'node_modules'));
    return expo(join(scratch, 'app'), 'prebuild', '--no-install');
  });

  const manifest = () => textOf('app/android/app/src/main/AndroidManifest.xml');
  const plist = () => textOf('app/ios/Platespeak/Info.plist');
  const allIn = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found).sort();

  test('Android asks only for the permissions that the app uses', () => {
    assert.deepEqual(
      allIn(
        manifest(),
        /<uses-permission android:name="android\.permission\.([\w.]+)"(?![^>]*"remove")/g,
      ),
      [
        'CAMERA',
        'INTERNET',
        'MODIFY_AUDIO_SETTINGS',
        'RECORD_AUDIO',
        'VIBRATE',
        'health.WRITE_EXERCISE',
      ],
    );
  });

  test("Android's storage cap is raised", () => {
    assert.match(textOf('app/android/gradle.properties'), /AsyncStorage_db_size_in_MB=500/);
  });

  test("iOS's permission texts are ours", () => {
    assert.deepEqual(allIn(plist(), /<key>NS(\w+)UsageDescription<\/key>\s*<string>Platespeak /g), [
      'Camera',
      'HealthShare',
      'HealthUpdate',
      'Microphone',
      'PhotoLibrary',
      'SpeechRecognition',
    ]);
  });

  test('iOS asks for no background mode', () => {
    assert.doesNotMatch(plist(), /UIBackgroundModes/);
  });

  test('iOS is entitled to sign-in, health and the widget, and no more', () => {
    assert.deepEqual(
      allIn(textOf('app/ios/Platespeak/Platespeak.entitlements'), /<key>(.+)<\/key>/g),
      [
        'com.apple.developer.applesignin',
        'com.apple.developer.healthkit',
        'com.apple.security.application-groups',
      ],
    );
  });

  test('both platforms have the widget', () => {
    assert.match(manifest(), /<receiver android:name="[\w.]*\.Today"/);
    assert.match(textOf('app/ios/Platespeak.xcodeproj/project.pbxproj'), /Today\.swift/);
  });

  test("both platforms open the widget's link", () => {
    assert.match(manifest(), /android:scheme="platespeak"/);
    assert.match(plist(), /<string>platespeak<\/string>/);
  });
});
