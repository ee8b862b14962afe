import path from 'node:path';
import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

const SOURCE_FILES = '\\.[jt]sx?$';

// Stacks keep copies of supabase/ under .local/, where Jest would find the domain package a second time.
const everywhere = { modulePathIgnorePatterns: ['<rootDir>/\\.local/', '<rootDir>/dist/'] };

// Jest runs these once, and only if a selected test belongs to a project that names them.
const withStack = {
  globalSetup: '<rootDir>/test/support/jest/globalSetup.ts',
  globalTeardown: '<rootDir>/test/support/jest/globalTeardown.ts',
};

function nodeProject(name) {
  const babel = { presets: ['@babel/preset-typescript'], plugins: ['@babel/plugin-transform-modules-commonjs'] };
  return {
    ...everywhere,
    displayName: name,
    testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
    transform: { '\\.ts$': ['babel-jest', babel] },
  };
}

function phoneProject(name, { watchPlugins, ...preset }) {
  const [transformer, babel] = preset.transform[SOURCE_FILES];
  return {
    ...preset,
    ...everywhere,
    ...withStack,
    displayName: name,
    testMatch: ['<rootDir>/test/native/**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/test/native/setup.ts'],
    transform: {
      ...preset.transform,
      [SOURCE_FILES]: [transformer, { ...babel, configFile: path.join(import.meta.dirname, 'mobile/babel.config.js') }],
    },
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // React Native's export condition picks the ES modules, which Jest cannot load.
      '^lucide-react-native/icons/(.+)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

export default {
  testTimeout: 60_000,
  // Tests mostly wait on the stack, so even two cores are worth two workers.
  maxWorkers: 2,
  projects: [
    nodeProject('unit'),
    { ...nodeProject('api'), ...withStack },
    phoneProject('android', androidPreset),
    phoneProject('ios', iosPreset),
    nodeProject('release'),
  ],
};
