import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { shown } from './app.ts';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const SINGLE_PIXEL = { x: 0, y: 0, width: 1, height: 1 };

/** Asserts WCAG AA on `page` in both colour schemes, and saves screenshots to the SHIKENA_SHOTS directory if set. */
export async function inspect(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    const outputDirectory = process.env.SHIKENA_SHOTS;
    const screenshotOptions = outputDirectory
      ? { path: path.join(outputDirectory, `${name}-${colorScheme}.png`) }
      : { clip: SINGLE_PIXEL };
    // A screenshot of any size completes CSS transitions and waits for a frame in the new colorScheme.
    await page.screenshot({ animations: 'disabled', ...screenshotOptions });

    const { violations } = await new AxeBuilder({ page }).setLegacyMode().withTags(WCAG_AA).analyze();
    const faults = violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 160)}`));
    expect.soft(faults, `${name}, ${colorScheme}`).toEqual([]);
  }
}

export async function inspectAt(page: Page, awaitedText: string | RegExp, name: string): Promise<void> {
  await expect(shown(page, awaitedText)).toBeVisible();
  await inspect(page, name);
}
