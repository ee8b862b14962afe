import { runTool } from '../runTool.ts';

// The app's Supabase client expects the global WebSocket of a phone, which Node 20 keeps behind this flag.
const NODE_OPTIONS = `${process.env.NODE_OPTIONS ?? ''} --experimental-websocket`;

process.exitCode = await runTool('jest', process.argv.slice(2), { env: { NODE_OPTIONS } });
