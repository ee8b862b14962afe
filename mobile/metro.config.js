const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Settings are compiled into the code, and Metro's cache would otherwise keep their old values.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

// Its resolvers ask for its CommonJS build and our components for its ES one, which would put both in the app.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(name === 'react-hook-form' ? { ...context, isESMImport: false } : context, name, platform);

module.exports = config;
