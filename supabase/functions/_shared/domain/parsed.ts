import { z } from 'zod/v3';

/** What a parser makes of typed text. A refusal's message is fit to show beside the field. */
export type Parsed<Value> = { ok: true; value: Value } | { ok: false; message: string };

export function accept<Value>(value: Value): Parsed<Value> {
  return { ok: true, value };
}

export function refuse(message: string): Parsed<never> {
  return { ok: false, message };
}

/** Turns a parser into a schema, so that a form and the server hold a field to the same rule. */
export function parsedBy<Value>(parse: (text: string) => Parsed<Value>): z.ZodType<Value, z.ZodTypeDef, string> {
  return z.string().transform((text, context) => {
    const parsed = parse(text);
    if (parsed.ok) return parsed.value;
    context.addIssue({ code: 'custom', message: parsed.message, fatal: true });
    return z.NEVER;
  });
}
