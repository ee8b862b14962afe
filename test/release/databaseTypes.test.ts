import { npmRun } from './npmRun.ts';

test('the generated database types match the migrations', async () => {
  const { stdout } = await npmRun('types:database', ['--check']);

  expect(stdout).toContain('matches the migrations');
}, 300_000);
