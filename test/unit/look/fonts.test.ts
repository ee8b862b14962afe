import { openSync } from 'fontkit';
import { fonts } from '../../../mobile/src/theme/tokens.ts';

const open = (name) => openSync(`mobile/assets/fonts/${name}.ttf`);
const missingFrom = (name, text) => [...text].filter((sign) => !open(name).hasGlyphForCodePoint(sign.codePointAt(0)));

test.each(Object.values(fonts))('%s has the naira sign, and the signs that money is written with', (name) => {
  expect(missingFrom(name, '₦0123456789,.+−·•×’')).toEqual([]);
});

test.each([fonts.regular, fonts.strong])('%s spells Yoruba, Igbo and Hausa names, and has tabular figures', (name) => {
  expect(missingFrom(name, 'Ọlá Ṣàngó Adébáyọ̀ Ẹ́bùn Ụzọ Chịdị Ṅdu Ɗanjuma Ɓello ƘƙƳƴɓɗ')).toEqual([]);
  expect(open(name).availableFeatures).toContain('tnum');
});
