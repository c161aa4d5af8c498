import fs from 'node:fs';
import path from 'node:path';
import {projectRoot, runCommand} from './runCommand';

const hermescPaths: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runNode(script: string, args: string[]): void {
  runCommand(process.execPath, [path.join('node_modules', script), ...args]);
}

/** Throws when the source map of a bundle lists a file from dev/. */
function requireNoDevSources(sourceMapPath: string): void {
  const {sources}: {sources: string[]} = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const devSources = sources.filter(source =>
    source.startsWith(path.join(projectRoot, 'dev', path.sep)),
  );
  if (devSources.length > 0) {
    throw new Error(`${sourceMapPath} lists files from dev/: ${devSources.join(', ')}`);
  }
}

function buildReleaseBundle(platform: 'android' | 'ios'): void {
  const outputDirectory = path.join(projectRoot, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  fs.rmSync(outputDirectory, {recursive: true, force: true});
  fs.mkdirSync(outputDirectory, {recursive: true});
  runNode('react-native/cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  requireNoDevSources(`${bundlePath}.map`);
  const hermesc = path.join(
    projectRoot,
    'node_modules/hermes-compiler/hermesc',
    hermescPaths[process.platform] ?? '',
  );
  runCommand(hermesc, ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]);
  console.log(`${platform}: ${fs.statSync(`${bundlePath}.hbc`).size} bytes of Hermes bytecode`);
}

buildReleaseBundle('android');
buildReleaseBundle('ios');
