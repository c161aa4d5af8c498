import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {projectRoot, runCommand} from './runCommand';

interface LinkedLibrary {
  name: string;
  platforms: Record<'android' | 'ios', object | null>;
}

/** Runs the command from which Gradle and CocoaPods learn the libraries, and requires both platforms of each. */
function checkAutolinking(): void {
  const output = execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'config'], {
    cwd: projectRoot,
    encoding: 'utf8',
  });
  const libraries: LinkedLibrary[] = Object.values(JSON.parse(output).dependencies);
  const unlinkedNames = libraries
    .filter(({platforms}) => !platforms.android || !platforms.ios)
    .map(({name}) => name);
  if (libraries.length === 0 || unlinkedNames.length > 0) {
    throw new Error(
      `autolinking found ${libraries.length} libraries; these lack a platform: ${unlinkedNames.join(', ')}`,
    );
  }
  console.log(`${libraries.length} libraries autolink on Android and iOS`);
}

function runCodegen(platform: 'android' | 'ios'): void {
  const outputDirectory = path.join(projectRoot, 'build/codegen', platform);
  fs.rmSync(outputDirectory, {recursive: true, force: true});
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'codegen',
    '--platform',
    platform,
    '--outputPath',
    outputDirectory,
  ]);
}

checkAutolinking();
runCodegen('android');
runCodegen('ios');
