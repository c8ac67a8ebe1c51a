import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'apps/mobile/dist';
const TEST_LOGIN_PATTERN = /downroute-dev|(pilot|pro|moderator)@example\.com/;
const DEV_SOURCE_PATTERN = /^\/?(\.\.\/)*dev\//;

// The widget implementation of the other platform.
const FOREIGN_SOURCE_PATTERNS = { ios: /device\/widgets\.android\.tsx$/, android: /device\/widgets\.tsx?$/ };

function findFaults(bundlePath: string, platform: 'ios' | 'android'): string[] {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  const faults = sources
    .filter((source) => DEV_SOURCE_PATTERN.test(source) || FOREIGN_SOURCE_PATTERNS[platform].test(source))
    .map((source) => `the module ${source}`);
  const testLogin = TEST_LOGIN_PATTERN.exec(readFileSync(bundlePath, 'latin1'));
  return testLogin ? [...faults, `the test login ${testLogin[0]}`] : faults;
}

execFileSync('npx', ['expo', 'export', '-p', 'ios', '-p', 'android', '--source-maps', '--max-workers', '2'], {
  cwd: 'apps/mobile',
  stdio: 'inherit',
  env: { EXPO_PUBLIC_API_URL: 'https://api.downroute.example', ...process.env },
});

for (const platform of ['ios', 'android'] as const) {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundleName = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'));
  if (!bundleName) throw new Error(`${bundleDirectory} holds no .hbc file.`);
  const faults = findFaults(path.join(bundleDirectory, bundleName), platform);
  if (faults.length > 0) throw new Error(`The ${platform} bundle contains ${faults.join(', ')}.`);
  console.log(`The ${platform} bundle contains no module from dev/ and no test login.`);
}
