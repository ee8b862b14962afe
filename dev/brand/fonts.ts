import { copyFile, readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';
import { fonts } from '../../mobile/src/theme/tokens.ts';

const PACKAGES = 'node_modules/@expo-google-fonts';
const FOLDER = 'mobile/assets/fonts';

const WHOLE_FONTS = {
  [fonts.regular]: 'inter/400Regular/Inter_400Regular.ttf',
  [fonts.strong]: 'inter/600SemiBold/Inter_600SemiBold.ttf',
  [fonts.title]: 'plus-jakarta-sans/700Bold/PlusJakartaSans_700Bold.ttf',
};

function charactersBetween(first: number, last: number): string {
  return String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, offset) => first + offset));
}

const LATIN = charactersBetween(0x20, 0x7e) + charactersBetween(0xa0, 0xff);
const NIGERIAN_LETTERS = 'ẸẹỊịỌọỤụṢṣṄṅŃńǸǹḾḿƁɓƊɗƘƙƳƴƎǝĀāĒēĪīŌōŪū\u0300\u0301\u0302\u0304\u0307\u030c\u0323ʼ';
const SIGNS = '₦–—‘’“”•…−';
const LAYOUT = { targetFormat: 'sfnt', keepFeatures: ['kern', 'mark', 'mkmk', 'ccmp', 'locl', 'tnum'] } as const;

/** Cuts each font to what Nigerian text needs, which is about a seventh of its size. */
export async function subsetFonts(): Promise<void> {
  for (const [name, file] of Object.entries(WHOLE_FONTS)) {
    const subset = await subsetFont(await readFile(`${PACKAGES}/${file}`), LATIN + NIGERIAN_LETTERS + SIGNS, LAYOUT);
    await writeFile(`${FOLDER}/${name}.ttf`, subset);
  }
  for (const family of ['inter', 'plus-jakarta-sans']) {
    await copyFile(`${PACKAGES}/${family}/LICENSE_FONT`, `${FOLDER}/LICENSE-${family}.txt`);
  }
}
