import { rm } from 'node:fs/promises';
import path from 'node:path';
import { startGatewayFake } from '../../test/fakes/gateway/server.ts';
import { startVendorFake } from '../../test/fakes/vendor/server.ts';
import { startPushRecorder } from '../pushRecorder.ts';
import { printPush } from '../startNotes.ts';
import { waitUntil } from '../waitUntil.ts';
import { announceStack, type StackAddresses } from './addresses.ts';
import { startLocalSupabase } from './localSupabase.ts';
import { insistOnFreePort, portSettingOf, portsOf, type StackName } from './ports.ts';
import { dataFolderOf } from './projectCopy.ts';
import { runScheduled } from './runScheduled.ts';
import { secretsIn } from './secrets.ts';
import { findSupabaseCli } from './supabaseCli.ts';

export type StackOptions = {
  /** Decides the stack's ports and its folder under .local/. */
  name: StackName;
  /** Carry on with the database, secrets and fakes' records of the last run, in place of fresh ones. */
  keepData?: boolean;
  emailConfirmations?: boolean;
  /** Laid over the usual settings. An empty value unsets one. */
  functionSettings?: Record<string, string>;
  /** Folders to serve as functions beside our own, each under its own name. */
  extraFunctions?: string[];
};

export type Stack = StackAddresses & {
  /** Stops Supabase with whatever is in flight, then starts it on the same data. The fakes run on. */
  restart: () => Promise<void>;
  stop: () => Promise<void>;
};

// Short enough for a test to sit out a stalled partner.
const TEST_DEADLINES = { VENDOR_TIMEOUT_MS: '3000', GATEWAY_TIMEOUT_MS: '3000' };
// The first start on a machine downloads the functions' packages.
const FUNCTIONS_START_MS = 120_000;

/** The whole back end on loopback: the fakes, Supabase with our functions, and a synced catalogue. */
export async function startStack(options: StackOptions): Promise<Stack> {
  const cli = await findSupabaseCli();
  const ports = portsOf(options.name);
  // The fakes die with their run, so a listener here is a live run whose data must be left alone.
  await insistOnFreePort(ports.vendor, portSettingOf(options.name));
  const isDev = options.name === 'dev';
  const dataFolder = dataFolderOf(options.name);
  if (!options.keepData) await rm(dataFolder, { recursive: true, force: true });
  const secrets = await secretsIn(dataFolder);
  const recordsOf = (fake: string): string | undefined =>
    isDev || options.keepData ? path.join(dataFolder, `${fake}.jsonl`) : undefined;

  const started: (() => Promise<void> | void)[] = [];
  async function stop(): Promise<void> {
    for (const stopPart of started.splice(0).reverse()) await stopPart();
  }

  try {
    const vendor = await startVendorFake({ port: ports.vendor, stateFile: recordsOf('vendor') });
    started.push(() => vendor.close());
    const gateway = await startGatewayFake({
      port: ports.gateway,
      stateFile: recordsOf('gateway'),
      webhookUrl: `http://127.0.0.1:${ports.api}/functions/v1/funding-webhook`,
    });
    started.push(() => gateway.close());
    const push = await startPushRecorder({ port: ports.push, onMessage: isDev ? printPush : undefined });
    started.push(() => push.close());

    const settings = {
      ...secrets,
      ...seenFrom(cli.hostFromFunctions, { ...vendor.settings, ...gateway.settings, ...push.settings }),
      ...(isDev ? {} : TEST_DEADLINES),
      ...options.functionSettings,
    };
    const functions = { settings, extraFolders: options.extraFunctions ?? [] };
    const supabase = await startLocalSupabase(cli, { ...options, functions });
    started.push(supabase.stop);

    const addresses: StackAddresses = {
      ...supabase.addresses,
      vendorUrl: vendor.url,
      gatewayUrl: gateway.url,
      pushUrl: push.url,
      scheduleSecret: secrets.SCHEDULE_SECRET,
    };
    started.push(announceStack(addresses));
    await waitUntilReady(addresses);
    if (options.functionSettings?.VENDOR_URL !== '') await syncCatalogue(addresses);
    return { ...addresses, stop, restart: () => supabase.restart().then(() => waitUntilReady(addresses)) };
  } catch (error) {
    await stop();
    throw error;
  }
}

function seenFrom(host: string, settings: Record<string, string>): Record<string, string> {
  return Object.fromEntries(Object.entries(settings).map(([name, value]) => [name, value.replace('127.0.0.1', host)]));
}

async function waitUntilReady({ url, publishableKey }: StackAddresses): Promise<void> {
  // `supabase start` can return early. Until the functions listen, their gateway answers 5xx in place of this 404.
  const answersNotFound = async (): Promise<boolean> =>
    (await fetch(`${url}/functions/v1/no-such-function`, { method: 'HEAD' })).status === 404;
  await waitUntil('the functions listen', answersNotFound, FUNCTIONS_START_MS);

  // The emulator runs GRANTs on its first data request. Concurrent first requests fail with SQLSTATE XX000.
  const response = await fetch(`${url}/rest/v1/products?limit=1`, { headers: { apikey: publishableKey } });
  await response.text();
}

async function syncCatalogue({ mailbox }: StackAddresses): Promise<void> {
  await runScheduled('sync-catalogue').catch((cause: unknown) => {
    throw new Error(`The catalogue did not sync. See ${mailbox}\n${String(cause)}`);
  });
}
