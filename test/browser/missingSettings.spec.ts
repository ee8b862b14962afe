import path from 'node:path';
import { expect, test } from '@playwright/test';
import { exportApp } from '../../dev/expo.ts';
import { folderOf } from '../../dev/stack/projectCopy.ts';
import { shown } from './support/app.ts';
import { inspect } from './support/inspect.ts';
import { serveSite } from './support/serveSite.ts';

const EXPORT_TIMEOUT_MS = 600_000;

let server;

test.beforeAll(async () => {
  test.setTimeout(EXPORT_TIMEOUT_MS);
  const outputDirectory = path.join(folderOf('browser'), 'web-without-settings');
  const settings = { EXPO_PUBLIC_SUPABASE_URL: '', EXPO_PUBLIC_SUPABASE_KEY: '' };
  await exportApp(['web'], outputDirectory, { settings });
  server = await serveSite(outputDirectory, 0);
});
test.afterAll(() => server.close());

test('an app built without a URL and key names both settings @a11y', async ({ page }) => {
  await page.goto(`http://127.0.0.1:${server.address().port}`);

  await expect(shown(page, 'EXPO_PUBLIC_SUPABASE_URL is missing')).toBeVisible();
  await expect(shown(page, 'EXPO_PUBLIC_SUPABASE_KEY is missing')).toBeVisible();
  await inspect(page, 'missing-settings');
});
