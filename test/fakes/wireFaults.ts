import type { HttpBindings } from '@hono/node-server';
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';

const HALF_AN_ANSWER = '{"status":"fai';

/** The ways in which any HTTP call goes wrong, whatever it was about. */
export const WIRE_FAULTS = {
  /** Says nothing until the caller gives up. */
  stall: () => RESPONSE_ALREADY_SENT,
  stall_mid_body: ({ outgoing }) => {
    outgoing.write(HALF_AN_ANSWER);
    return RESPONSE_ALREADY_SENT;
  },
  reset: ({ incoming }) => {
    incoming.socket.resetAndDestroy();
    return RESPONSE_ALREADY_SENT;
  },
  reset_mid_body: ({ outgoing }) => {
    outgoing.write(HALF_AN_ANSWER, () => outgoing.destroy());
    return RESPONSE_ALREADY_SENT;
  },
  server_error: () => Response.json({ message: 'Service unavailable' }, { status: 503 }),
  html: () => new Response('<h1>Down for maintenance</h1>', { headers: { 'content-type': 'text/html' } }),
  bare_404: () => Response.json({ message: 'Not found' }, { status: 404 }),
  /** Back to the same address, so that a caller who follows it is counted twice. */
  redirect: ({ incoming }) => new Response(null, { status: 307, headers: { location: String(incoming.url) } }),
} satisfies Record<string, (connection: HttpBindings) => Response>;

export type WireFault = keyof typeof WIRE_FAULTS;
