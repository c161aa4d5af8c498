import {execFileSync} from 'node:child_process';
import path from 'node:path';

export const projectRoot = path.resolve(__dirname, '../..');

/** Runs command in projectRoot with inherited output, and throws unless it exits with 0. */
export function runCommand(command: string, args: string[]): void {
  execFileSync(command, args, {cwd: projectRoot, stdio: 'inherit'});
}
