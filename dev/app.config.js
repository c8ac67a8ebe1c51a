const { name, slug, scheme, version, userInterfaceStyle, backgroundColor } =
  require('../apps/mobile/app.json').expo;

module.exports = { name, slug, scheme, version, userInterfaceStyle, backgroundColor };
