import { execa } from 'execa';

type ToolOptions = { cwd?: string; env?: Record<string, string> };

/** Runs an installed tool on this terminal, ends it if this process ends, and returns its exit code. */
export async function runTool(tool: string, args: string[], options: ToolOptions = {}): Promise<number> {
  const result = await execa(tool, args, { ...options, preferLocal: true, stdio: 'inherit', reject: false });
  // A tool that never started has printed nothing for itself.
  if (result.code) console.error(result.shortMessage);
  return result.exitCode ?? 1;
}
