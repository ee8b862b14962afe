import { palette } from './tokens';

const { white, amber, red, green, emerald, sky, orange, slate } = palette;

type BadgeColours = { ground: string; ink: string };

export const PROVIDER_COLOURS: Partial<Record<string, BadgeColours>> = {
  mtn: { ground: amber[400], ink: slate[950] },
  airtel: { ground: red[700], ink: white },
  glo: { ground: green[700], ink: white },
  '9mobile': { ground: emerald[900], ink: white },
  dstv: { ground: sky[700], ink: white },
  gotv: { ground: green[700], ink: white },
  startimes: { ground: orange[400], ink: orange[950] },
  waec: { ground: sky[700], ink: white },
  neco: { ground: amber[400], ink: slate[950] },
  jamb: { ground: green[700], ink: white },
};

/** The colour that people know a provider by. We show no logos. */
export function providerColours(code: string): BadgeColours {
  return PROVIDER_COLOURS[code] ?? { ground: slate[600], ink: white };
}
