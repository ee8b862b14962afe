import { runTool } from '../runTool.ts';

// Jest hands these on to its workers.
const NODE_FLAGS = [
  // The app's Supabase client expects the global WebSocket of a phone, which Node 20 keeps behind a flag.
  '--experimental-websocket',
  '--import=./test/support/jest/freshConnections.js',
];

process.exitCode = await runTool('node', [...NODE_FLAGS, 'node_modules/jest/bin/jest.js', ...process.argv.slice(2)]);
