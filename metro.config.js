const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const tsx = require('tsx/cjs/api');

const config = getDefaultConfig(__dirname);

// Every release bundle is built with NODE_ENV=production, from Xcode and Gradle too.
if (process.env.NODE_ENV === 'production') {
  const { parseApiUrl } = tsx.require('./src/lib/api-url.ts', __filename);
  // Babel inlines the address, and Metro's cache would otherwise keep the previous build's.
  config.cacheVersion = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isHttpAllowed: false });
}

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
