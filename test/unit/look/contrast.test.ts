import { darkColours, lightColours } from '../../../mobile/src/theme/colours.ts';
import { PROVIDER_COLOURS, providerColours } from '../../../mobile/src/theme/providerColours.ts';
import { gradients } from '../../../mobile/src/theme/tokens.ts';

// A checker in the browser cannot judge text over a gradient, so the tokens are held to WCAG here.
const TEXT = 4.5;
const SHAPES = 3;
const TONES = ['brand', 'success', 'warning', 'danger', 'muted'];

function channels(colour, over) {
  if (colour.startsWith('#')) return colour.match(/\w\w/g).map((pair) => parseInt(pair, 16));
  const [red, green, blue, alpha] = colour.match(/[\d.]+/g).map(Number);
  return [red, green, blue].map((value, index) => value * alpha + channels(over)[index] * (1 - alpha));
}

function luminance(rgb) {
  const [red, green, blue] = rgb.map((value) =>
    value <= 10 ? value / 3294.6 : ((value / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(ink, ground, behindGround) {
  const [darker, lighter] = [luminance(channels(ink)), luminance(channels(ground, behindGround))].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test('the measure agrees with known ratios', () => {
  expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
  expect(contrast('#ffffff', '#10b981')).toBeCloseTo(2.54);
});

describe.each([lightColours, darkColours])('$scheme colours', ({ ink, wash, fill, backdrop, surface, ...colours }) => {
  test.each(TONES)('%s reads on the backdrop, on a card and on its own wash', (tone) => {
    for (const end of backdrop) {
      for (const ground of [end, surface, colours.solid, wash[tone]]) {
        expect(contrast(ink[tone], ground, end)).toBeGreaterThanOrEqual(TEXT);
        expect(contrast(ink.plain, ground, end)).toBeGreaterThanOrEqual(TEXT);
      }
      expect(contrast(fill[tone], end)).toBeGreaterThanOrEqual(SHAPES);
    }
  });

  test('buttons, placeholders and the edges of fields stand out', () => {
    expect(contrast(ink.onAction, colours.action)).toBeGreaterThanOrEqual(TEXT);
    expect(contrast(colours.placeholder, surface, backdrop[0])).toBeGreaterThanOrEqual(TEXT);
    expect(contrast(colours.inputEdge, surface, backdrop[1])).toBeGreaterThanOrEqual(SHAPES);
  });

  test.each(gradients.balance)('the balance card reads at its %s end', (end) => {
    expect(contrast(ink.onDeepMuted, end)).toBeGreaterThanOrEqual(TEXT);
  });
});

test.each([...Object.keys(PROVIDER_COLOURS), 'any other'])("%s provider's badge is readable", (code) => {
  const { ink, ground } = providerColours(code);
  expect(contrast(ink, ground)).toBeGreaterThanOrEqual(TEXT);
});
