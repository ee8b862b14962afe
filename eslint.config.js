import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescript } from 'typescript-eslint';

const TYPESCRIPT_FILES = ['**/*.{ts,tsx}'];

const NATIVE_ABILITIES = {
  message: 'Only mobile/src/device knows a native ability.',
  group: [
    '@bugsnag/*',
    '@notifee/*',
    '@react-native-async-storage/*',
    'expo-clipboard',
    'expo-contacts',
    'expo-crypto',
    'expo-local-authentication',
    'expo-network',
    'expo-notifications',
    'expo-screen-capture',
    'expo-secure-store',
    'expo-sharing',
    'expo-web-browser',
    'react-native-view-shot',
  ],
};
const SUPABASE_SDK = { message: "Only an app's src/api knows Supabase.", group: ['@supabase/*'] };
const NAVIGATORS = {
  message: 'Components and hooks take only route types from navigation.',
  group: ['../**/navigation/**'],
  allowTypeImports: true,
};
const PHONE_APP = { message: 'The console reaches the phone app through fromPhone.ts.', group: ['**/mobile/**'] };
const ALL_BUT_ZOD = { message: 'The domain knows nothing but zod.', regex: '^(?!zod(/|$)|\\./)' };

function forbidImports(files, patterns) {
  return { files, rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] } };
}

function layers(...names) {
  return names.map((name) => `mobile/src/${name}`);
}

const ONE_WAY = 'Imports run one way: screens → components and hooks → stores and api → device → domain.';
const ZONES = [
  { target: layers('components', 'hooks'), from: layers('screens'), message: ONE_WAY },
  {
    target: layers('stores', 'api', 'device', 'theme'),
    from: layers('navigation', 'screens', 'components', 'hooks'),
    message: ONE_WAY,
  },
  { target: layers('device'), from: layers('stores', 'api'), message: ONE_WAY },
  {
    target: ['mobile', 'console', 'supabase'],
    from: ['test', 'dev', 'bench'],
    message: 'Shipped code must work with test/, dev/ and bench/ deleted.',
  },
];

export default defineConfig([
  globalIgnores(['.local', '**/dist', '**/.expo', 'mobile/android', 'mobile/ios', '**/database.types.ts']),
  expo,
  {
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: ZONES }],
      // These parse every imported package to learn what the type checker already knows.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: TYPESCRIPT_FILES,
    extends: [typescript.recommended],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['test/**'], rules: { '@typescript-eslint/explicit-function-return-type': 'off' } },
  // Only Metro needs each setting spelled out, to inline it.
  { ignores: ['mobile/**'], rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' } },
  // Deno resolves these imports, and `deno check` holds them.
  { files: ['supabase/functions/**'], rules: { 'import/no-unresolved': 'off' } },
  // A later entry replaces an earlier one for the files that it names.
  forbidImports(['mobile/**/*.{ts,tsx}'], [NATIVE_ABILITIES, SUPABASE_SDK]),
  forbidImports(['mobile/src/{components,hooks}/**/*.{ts,tsx}'], [NATIVE_ABILITIES, SUPABASE_SDK, NAVIGATORS]),
  forbidImports(['mobile/src/api/**/*.{ts,tsx}'], [NATIVE_ABILITIES]),
  forbidImports(['mobile/src/device/**/*.{ts,tsx}'], [SUPABASE_SDK]),
  forbidImports(['console/src/**/*.{ts,tsx}'], [SUPABASE_SDK, PHONE_APP]),
  forbidImports(['console/src/api/**/*.ts'], [PHONE_APP]),
  forbidImports(['console/src/fromPhone.ts'], [SUPABASE_SDK]),
  forbidImports(['supabase/functions/_shared/domain/**/*.ts'], [ALL_BUT_ZOD]),
]);
