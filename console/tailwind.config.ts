import type { Config } from 'tailwindcss';
import { darkColours, lightColours } from '../mobile/src/theme/colours';
import { fonts, gradients, palette, radius, size, space, typeScale } from '../mobile/src/theme/tokens';

function mapValues<Name extends string, From, To>(
  record: Record<Name, From>,
  change: (value: From, name: Name) => To,
): Record<string, To> {
  return Object.fromEntries((Object.keys(record) as Name[]).map((name) => [name, change(record[name], name)]));
}

function eitherScheme<Name extends string>(
  light: Record<Name, string>,
  dark: Record<NoInfer<Name>, string>,
): Record<string, string> {
  return mapValues(light, (colour, name) => `light-dark(${colour}, ${dark[name]})`);
}

function ends([from, to]: readonly [string, string]): Record<'from' | 'to', string> {
  return { from, to };
}

function rem(pixels: number): string {
  return `${pixels / 16}rem`;
}

const { surface, solid, edge, inputEdge, placeholder, scrim, action } = lightColours;

/** The phone app's tokens under their own names: `text-heading`, `text-ink-muted`, `rounded-card`, `p-gutter`. */
export default {
  theme: {
    colors: {
      ...palette,
      ...eitherScheme({ surface, solid, edge, inputEdge, placeholder, scrim, action }, darkColours),
      ink: eitherScheme(lightColours.ink, darkColours.ink),
      wash: eitherScheme(lightColours.wash, darkColours.wash),
      fill: eitherScheme(lightColours.fill, darkColours.fill),
      backdrop: eitherScheme(ends(lightColours.backdrop), ends(darkColours.backdrop)),
      rowEdge: ends(gradients.rowEdge),
    },
    borderRadius: mapValues(radius, rem),
    fontSize: mapValues(typeScale, ({ fontFamily, fontSize, lineHeight }) => [
      rem(fontSize),
      { lineHeight: rem(lineHeight), fontWeight: fontFamily === fonts.regular ? '400' : '600' },
    ]),
    extend: { spacing: { gutter: rem(space.gutter), target: rem(size.target), icon: rem(size.icon) } },
  },
} satisfies Config;
