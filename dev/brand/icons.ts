import { Resvg } from '@resvg/resvg-js';
import { writeFile } from 'node:fs/promises';
import { mark } from '../../mobile/src/theme/mark.ts';
import { gradients, palette } from '../../mobile/src/theme/tokens.ts';

const { tick, fullStop } = mark;

function glyph(scale: number, stopColour: string = palette.orange[400]): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <path d="${tick.path}" fill="none" stroke="${palette.white}" stroke-width="${tick.width}"
      stroke-linecap="round" stroke-linejoin="round"/>
    <circle cx="${fullStop.cx}" cy="${fullStop.cy}" r="${fullStop.r}" fill="${stopColour}"/>
  </g>`;
}

function ground(cornerRadius: number): string {
  const [from, to] = gradients.balance;
  return `<linearGradient id="ground" x2="1" y2="1"><stop stop-color="${from}"/><stop offset="1" stop-color="${to}"/></linearGradient>
    <rect width="100" height="100" rx="${cornerRadius}" fill="url(#ground)"/>`;
}

const PICTURES = [
  { file: 'icon.png', pixels: 1024, shapes: ground(0) + glyph(1) },
  // Android's launcher may crop all but the middle 61% of this one. It is the splash picture too.
  { file: 'adaptive-icon.png', pixels: 1024, shapes: glyph(0.68) },
  // Android's status bar draws only the shape of this one.
  { file: 'notice-icon.png', pixels: 96, shapes: glyph(1.35, palette.white) },
  { file: 'favicon.png', pixels: 48, shapes: ground(mark.cornerRadius) + glyph(1) },
];

export async function drawIcons(): Promise<void> {
  for (const { file, pixels, shapes } of PICTURES) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${shapes}</svg>`;
    const picture = new Resvg(svg, { fitTo: { mode: 'width', value: pixels } }).render();
    await writeFile(`mobile/assets/${file}`, picture.asPng());
  }
}
