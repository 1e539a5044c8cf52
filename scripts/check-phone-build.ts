import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT = 'dist/phones';

interface Introspection {
  _internal: {
    modResults: {
      ios: { infoPlist: Record<string, unknown> };
      android: {
        gradleProperties: { key?: string; value: string }[];
        manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } };
      };
    };
  };
}

const expo = (...args: string[]): string =>
  execFileSync('npx', ['expo', ...args], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

function checkBundle(platform: string): void {
  const folder = join(OUTPUT, '_expo/static/js', platform);
  const sources = readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .flatMap(
      (name) =>
        (JSON.parse(readFileSync(join(folder, name), 'utf8')) as { sources: string[] }).sources,
    );
  assert(sources.includes('/app/App.tsx'), `The ${platform} source map does not list the app`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|e2e|scripts)\//.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

function checkConfig(): void {
  const { ios, android } = (
    JSON.parse(expo('config', '--type', 'introspect', '--json')) as Introspection
  )._internal.modResults;
  assert.equal(ios.infoPlist.RCTAsyncStorageExcludeFromBackup, false);
  assert.deepEqual(
    Object.keys(ios.infoPlist).filter((key) => /Camera|Microphone/.test(key)),
    [],
  );
  assert.equal(
    android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB')?.value,
    '64',
  );
  for (const permission of ['CAMERA', 'RECORD_AUDIO']) {
    const entry = android.manifest.manifest['uses-permission'].find(({ $ }) =>
      $['android:name'].endsWith(permission),
    );
    assert.equal(entry?.$['tools:node'], 'remove', `${permission} is not blocked`);
  }
  console.log('config: storage size and backup are set, with no camera or microphone');
}

// Hermes's compiler has no build for Arm Linux.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
expo('export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', OUTPUT, ...bytecode);
['ios', 'android'].forEach(checkBundle);
checkConfig();
