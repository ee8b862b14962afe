import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { REFUSALS } from '@shikena/domain/refusal';
import { parseDocument } from 'yaml';

const text = readFileSync('docs/openapi.yaml', 'utf8');
const document = parseDocument(text);

test('the API description is sound YAML whose references all resolve', () => {
  const references = [...text.matchAll(/\$ref: '#\/(.+?)'/g)].map(([, reference]) => reference!);

  expect(document.errors).toEqual([]);
  expect(references.filter((reference) => !document.hasIn(reference.split('/')))).toEqual([]);
});

test('its paths are exactly the function folders', () => {
  const folders = readdirSync('supabase/functions').filter((name) => existsSync(`supabase/functions/${name}/index.ts`));

  expect(new Set(Object.keys(document.toJS().paths))).toEqual(new Set(folders.map((name) => `/${name}`)));
});

test('it names exactly the error codes that the server has, each with its status', () => {
  // Written as `wrong_pin`, `account_closing` (403).
  const described = [...text.matchAll(/((?:`\w+`,?\s+)+)\((\d{3})\)/g)].flatMap(([, codes, status]) =>
    codes!.match(/\w+/g)!.map((code) => `${code} ${status}`),
  );
  const refusals = Object.entries(REFUSALS).map(([code, [status]]) => `${code} ${status}`);

  expect(new Set(described)).toEqual(new Set([...refusals, 'internal 500']));
});
