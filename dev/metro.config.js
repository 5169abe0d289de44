const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const appConfig = require('./app.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.join(__dirname, '..')];
// For a browser, Expo compiles the app's config into a module. Its cached copy would keep the old ports.
config.cacheVersion = JSON.stringify(appConfig);

module.exports = config;
