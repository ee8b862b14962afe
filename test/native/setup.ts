import { readdirSync } from 'node:fs';
import path from 'node:path';
import { configure } from '@testing-library/react-native';
import safeAreaMock from 'react-native-safe-area-context/jest/mock';

const FAKES = path.join(__dirname, '../fakes/native');

// Each file stands in for the package that it is named after, with + for a scope's slash.
for (const file of readdirSync(FAKES).filter((name) => name.endsWith('.ts'))) {
  jest.doMock(path.basename(file, '.ts').replace('+', '/'), () => jest.requireActual(path.join(FAKES, file)));
}
jest.doMock('react-native-safe-area-context', () => safeAreaMock);

configure({ asyncUtilTimeout: 20_000 });

// A real server answers when it likes, and not inside an act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
