import {spawn} from 'node:child_process';
import getPort from 'get-port';
import {DEMO_PASSWORD, demoUsers, seedDemoBand} from '../seed/seedDemoBand';
import {buildDevServer, startDevServer, stopProcess} from './goServer';
import {startInbox} from './inbox';
import {createDatabaseIfMissing, databaseUrl} from './postgres';
import {startLivePreview} from './preview';
import {projectRoot} from './runCommand';

const stopFunctions: (() => Promise<unknown>)[] = [];

/** Returns the port in the environment variable, or defaultPort, and throws when it is in use. */
async function requirePort(variable: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[variable] ?? defaultPort);
  if ((await getPort({port})) !== port) {
    throw new Error(
      `Port ${port} is in use. Stop the program that uses it, or set ${variable} to another port.`,
    );
  }
  return port;
}

async function startServices(): Promise<void> {
  const serverPort = await requirePort('SERVER_PORT', 8080);
  const metroPort = await requirePort('METRO_PORT', 8081);
  const previewPort = await requirePort('PREVIEW_PORT', 3000);
  const smtpPort = await requirePort('SMTP_PORT', 1025);
  const inboxPort = await requirePort('INBOX_PORT', 1080);
  const serverUrl = `http://localhost:${serverPort}`;
  const previewUrl = `http://localhost:${previewPort}`;

  await createDatabaseIfMissing(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  console.log('Building the server…');
  buildDevServer();
  const inbox = await startInbox(smtpPort, inboxPort);
  stopFunctions.push(() => inbox.stop());
  const server = await startDevServer(serverPort, {
    DATABASE_URL: databaseUrl,
    HTTP_ADDR: process.env.HTTP_ADDR ?? `localhost:${serverPort}`,
    SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
    PREVIEW_URL: previewUrl,
  });
  stopFunctions.push(() => stopProcess(server));
  await seedDemoBand(serverUrl);
  const preview = await startLivePreview(previewPort, serverUrl);
  stopFunctions.push(() => preview.stop());
  const metroArgs = [
    'node_modules/react-native/cli.js',
    'start',
    '--no-interactive',
    '--port',
    String(metroPort),
  ];
  const metro = spawn(process.execPath, metroArgs, {
    cwd: projectRoot,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  stopFunctions.push(() => stopProcess(metro));

  console.log(`
Gigbag is running. Press Ctrl-C to stop.

  Browser preview   ${previewUrl}  (the first load takes a minute or two)
  Server            ${serverUrl}
  Mail inbox        http://localhost:${inboxPort}
  Metro for phones  http://localhost:${metroPort}

Test logins, all with the password "${DEMO_PASSWORD}":
${Object.values(demoUsers)
  .map(({email, role}) => `  ${email} (${role})`)
  .join('\n')}
`);
}

async function stopServices(exitCode: number): Promise<never> {
  await Promise.allSettled(stopFunctions.map(stop => stop()));
  process.exit(exitCode);
}

process.on('SIGINT', () => stopServices(0));
process.on('SIGTERM', () => stopServices(0));
startServices().catch(error => {
  console.error(`\n${error.message}`);
  return stopServices(1);
});
