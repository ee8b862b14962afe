export { addEventListener, configure, fetch } from '@react-native-community/netinfo/jest/netinfo-mock.js';
