import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parse, stringify, type TomlTable } from 'smol-toml';
import { portsOf, type StackName } from './ports.ts';

export type ProjectOptions = {
  name: StackName;
  /** Whether sign-up waits for an emailed code. Off unless asked for. */
  emailConfirmations?: boolean;
  /** Left out, the stack is a database with no functions. */
  functions?: { settings: Record<string, string>; extraFolders: string[] };
};

const NEVER_COPIED = ['.env', '.temp', '.branches', 'node_modules'];

/** The port is part of the name, so that two runs in one checkout keep out of each other's way. */
export function folderOf(name: StackName): string {
  return path.resolve('.local', `${name}-${portsOf(name).api}`);
}

/** What belongs with the database, and is wiped with it. */
export function dataFolderOf(name: StackName): string {
  return path.join(folderOf(name), 'data');
}

/** A stack runs from a copy of supabase/, so it never touches the developer's own files. */
export async function copyProject(options: ProjectOptions): Promise<void> {
  const copy = path.join(folderOf(options.name), 'supabase');
  const skipped = options.functions ? NEVER_COPIED : [...NEVER_COPIED, 'functions'];
  await rm(copy, { recursive: true, force: true });
  await cp('supabase', copy, { recursive: true, filter: (source) => !skipped.includes(path.basename(source)) });
  await writeFile(path.join(copy, 'config.toml'), await configFor(options));
  if (!options.functions) return;

  for (const folder of options.functions.extraFolders) {
    await cp(folder, path.join(copy, 'functions', path.basename(folder)), { recursive: true });
  }
  const lines = Object.entries(options.functions.settings).map(([name, value]) => `${name}=${value}\n`);
  await writeFile(path.join(copy, 'functions', '.env'), lines.join(''));
}

async function configFor({ name, emailConfirmations = false, functions }: ProjectOptions): Promise<string> {
  const config = parse(await readFile('supabase/config.toml', 'utf8'));
  const ports = portsOf(name);
  const overrides: Record<string, TomlTable> = {
    api: { port: ports.api },
    db: { port: ports.database, shadow_port: ports.shadowDatabase },
    inbucket: { enabled: true, port: ports.mail },
    edge_runtime: { inspector_port: ports.inspector },
    studio: { enabled: false },
    analytics: { enabled: false },
    'auth.email': { enable_confirmations: emailConfirmations },
  };
  for (const [section, values] of Object.entries(overrides)) {
    const table = section.split('.').reduce<TomlTable>((parent, key) => (parent[key] ??= {}) as TomlTable, config);
    Object.assign(table, values);
  }
  if (!functions) delete config.functions;
  return stringify({ ...config, project_id: `shikena-${path.basename(folderOf(name))}` });
}
