const {getDefaultConfig} = require('expo/metro-config');

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const isHttps = URL.canParse(apiUrl) && apiUrl.startsWith('https://');
if (process.env.NODE_ENV === 'production' && !isHttps) {
  throw new Error(
    `EXPO_PUBLIC_API_URL must be an https:// address in a release build, received ${apiUrl}`,
  );
}

module.exports = getDefaultConfig(__dirname);
