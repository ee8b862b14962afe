const path = require('node:path');
const config = require('../mobile/metro.config.js');

const FAKE_CONTACTS = require.resolve('../test/fakes/native/expo-contacts.ts');
const PHONE_CONTACTS = require.resolve('../mobile/src/device/contacts.ts');
const WEB_CONTACTS = require.resolve('../mobile/src/device/contacts.web.ts');

const resolveForRelease = config.resolver.resolveRequest;

// A browser runs the phone's own contacts code over a fake expo-contacts. A phone keeps its real address book.
config.resolver.resolveRequest = (context, name, platform) => {
  if (platform === 'web' && name === 'expo-contacts') return { type: 'sourceFile', filePath: FAKE_CONTACTS };
  const found = resolveForRelease(context, name, platform);
  return found.filePath === WEB_CONTACTS ? { ...found, filePath: PHONE_CONTACTS } : found;
};
config.watchFolders.push(path.join(FAKE_CONTACTS, '../..'));

module.exports = config;
