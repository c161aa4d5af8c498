import path from 'node:path';
import {projectRoot, runCommand} from '../../../dev/scripts/runCommand';

export const serverBinaryPath = path.join(projectRoot, 'build', 'gigbag');

export default function buildServer(): void {
  runCommand('go', ['-C', 'server', 'build', '-o', serverBinaryPath, './cmd/gigbag']);
}
