import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { shown } from './app.ts';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Holds the screen as it stands to WCAG AA in light and dark, and photographs it if SHIKENA_SHOTS names a folder. */
export async function inspect(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    const folder = process.env.SHIKENA_SHOTS;
    // Also waits for a frame in the new colours, with every transition at its end.
    await page.screenshot({ animations: 'disabled', path: folder && path.join(folder, `${name}-${colorScheme}.png`) });

    const { violations } = await new AxeBuilder({ page }).setLegacyMode().withTags(WCAG_AA).analyze();
    const faults = violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 160)}`));
    expect.soft(faults, `${name}, ${colorScheme}`).toEqual([]);
  }
}

export async function inspectAt(page: Page, awaitedText: string | RegExp, name: string): Promise<void> {
  await expect(shown(page, awaitedText)).toBeVisible();
  await inspect(page, name);
}
