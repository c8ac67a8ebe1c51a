/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'DownrouteWatch',
  displayName: 'Downroute',
  icon: '../../assets/icon.png',
  frameworks: ['WatchConnectivity', 'WidgetKit'],
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  entitlements: { 'com.apple.security.application-groups': ['group.app.downroute'] },
};
