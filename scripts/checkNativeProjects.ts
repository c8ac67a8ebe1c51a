import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = 'apps/mobile';

const EXPECTED_TEXTS = {
  'ios/Downroute.xcodeproj/project.pbxproj': [
    'app.downroute.ExpoWidgetsTarget',
    'app.downroute.watchkitapp;',
    'app.downroute.watchkitapp.complication',
    'Embed Watch Content',
  ],
  'ios/Downroute/Info.plist': ['NSSupportsLiveActivities', 'NSLocationWhenInUseUsageDescription'],
  'ios/Downroute/Downroute.entitlements': ['com.apple.developer.applesignin', 'group.app.downroute'],
  'ios/Downroute/PrivacyInfo.xcprivacy': ['1C8F.1'],
  'android/app/src/main/AndroidManifest.xml': [
    '.widget.NextDuty',
    '.widget.AirportWeather',
    'SCHEDULE_EXACT_ALARM',
    'READ_MEDIA_IMAGES" tools:node="remove"',
  ],
  'android/gradle.properties': ['AsyncStorage_db_size_in_MB=256'],
};

execFileSync('npx', ['expo', 'prebuild', '--no-install', '--clean'], {
  cwd: APP_DIRECTORY,
  stdio: 'inherit',
});

for (const [filePath, expectedTexts] of Object.entries(EXPECTED_TEXTS)) {
  const content = readFileSync(path.join(APP_DIRECTORY, filePath), 'utf8');
  const missingTexts = expectedTexts.filter((text) => !content.includes(text));
  if (missingTexts.length > 0) throw new Error(`${filePath} lacks ${missingTexts.join(', ')}.`);
}
for (const platform of ['ios', 'android']) rmSync(path.join(APP_DIRECTORY, platform), { recursive: true });
console.log('The generated native projects hold every target, permission and setting.');
