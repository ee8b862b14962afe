import { drawIcons } from './icons.ts';
import { subsetFonts } from './fonts.ts';

await Promise.all([drawIcons(), subsetFonts()]);
console.log('Wrote the icons and fonts in mobile/assets.');
