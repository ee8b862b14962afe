import path from 'node:path';
import { parseArgs } from 'node:util';
import { insistOnServerSettings } from '../appSettings.ts';
import { buildConsole } from '../console.ts';
import { exportApp } from '../expo.ts';

const { out } = parseArgs({ options: { out: { type: 'string', default: 'dist' } } }).values;

insistOnServerSettings();
await exportApp(['android', 'ios'], path.join(out, 'phone'));
await exportApp(['web'], path.join(out, 'web'));
await buildConsole(path.join(out, 'console'));
