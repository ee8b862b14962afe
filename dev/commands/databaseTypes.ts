import { readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { generateTypescript, introspect, sortGeneratorMetadata } from '@supabase/postgrest-typegen';
import { Pool } from 'pg';
import { format, resolveConfig } from 'prettier';
import { SetupProblem } from '../setupProblem.ts';
import { startLocalSupabase } from '../stack/localSupabase.ts';
import { findSupabaseCli } from '../stack/supabaseCli.ts';

const TYPES_FILE = 'supabase/functions/_shared/domain/database.types.ts';
const HEADER = '// Generated from supabase/migrations by `npm run types:database`. Do not edit.\n\n';

async function typesOf(databaseUrl: string): Promise<string> {
  const pool = new Pool({ connectionString: databaseUrl });
  const metadata = await introspect(pool, { includedSchemas: ['public'] }).finally(() => pool.end());
  // The emulator adds functions of its own, which hosted Supabase does not have.
  const functions = metadata.functions.filter(({ name }) => !name.startsWith('_'));
  const source = await generateTypescript(sortGeneratorMetadata({ ...metadata, functions }));
  return format(HEADER + source, { ...(await resolveConfig(TYPES_FILE)), filepath: TYPES_FILE });
}

const { check } = parseArgs({ options: { check: { type: 'boolean' } } }).values;
const supabase = await startLocalSupabase(await findSupabaseCli(), { name: 'types' });
const types = await typesOf(supabase.addresses.databaseUrl).finally(supabase.stop);

if (!check) {
  await writeFile(TYPES_FILE, types);
} else if ((await readFile(TYPES_FILE, 'utf8')) !== types) {
  throw new SetupProblem(`${TYPES_FILE} is stale. Run \`npm run types:database\`.`);
}
console.log(`${TYPES_FILE} matches the migrations.`);
