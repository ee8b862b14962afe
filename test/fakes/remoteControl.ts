import { Hono } from 'hono';
import type { NodeEnv } from './loopbackServer.ts';

type Commands = Record<string, (...inputs: never[]) => unknown>;

/** The same commands as called from another process, where each one must be awaited. */
export type Remote<Local extends Commands> = {
  [Name in keyof Local]: (...inputs: Parameters<Local[Name]>) => Promise<Awaited<ReturnType<Local[Name]>>>;
};

/** Serves each command at `POST /control/<name>`, with its inputs as a JSON list. */
export function controlRoutes(commands: Commands): Hono<NodeEnv> {
  const routes = new Hono<NodeEnv>();
  for (const [name, command] of Object.entries(commands)) {
    routes.post(`/control/${name}`, async (context) => {
      // JSON turns an undefined input into null.
      const inputs = (await context.req.json<unknown[]>()).map((input) => input ?? undefined);
      return Response.json({ result: await command(...(inputs as never[])) });
    });
  }
  return routes.onError((error, context) => context.text(error.message, 400));
}

export function remoteControl<Local extends Commands>(url: string): Remote<Local> {
  async function send(name: string, inputs: unknown[]): Promise<unknown> {
    const response = await fetch(`${url}/control/${name}`, { method: 'POST', body: JSON.stringify(inputs) });
    if (!response.ok) throw new Error(`The fake refused ${name}: ${await response.text()}`);
    return ((await response.json()) as { result: unknown }).result;
  }
  return new Proxy({} as Remote<Local>, {
    // With a `then`, a control returned from an async function would be taken for a promise.
    get: (_, name: string) => (name === 'then' ? undefined : (...inputs: unknown[]) => send(name, inputs)),
  });
}
