// A browser has no keychain.
export { plainStorage as secretStorage } from './storage';
