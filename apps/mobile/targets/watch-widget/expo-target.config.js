/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch-widget',
  name: 'DownrouteComplication',
  displayName: 'Downroute',
  bundleIdentifier: '.watchkitapp.complication',
  deploymentTarget: '10.0',
  entitlements: { 'com.apple.security.application-groups': ['group.app.downroute'] },
};
