const { name, slug, scheme, version, ios, android } = require('../app.json').expo;
const ports = require('./ports');

module.exports = {
  name,
  slug,
  scheme,
  version,
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
  extra: { ports },
};
