import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {buildDevServer, startDevServer, stopProcess} from '../../dev/scripts/goServer';
import {startInbox} from '../../dev/scripts/inbox';
import {createDatabaseIfMissing, dropDatabase, getDatabaseUrl} from '../../dev/scripts/postgres';
import {startBuiltPreview} from '../../dev/scripts/preview';
import {seedDemoBand} from '../../dev/seed/seedDemoBand';

/** Starts the real server on a new database, an SMTP inbox and the preview, each on a free port. */
export default async function startServices(): Promise<() => Promise<void>> {
  const {default: getPort} = await import('get-port');
  const [serverPort, previewPort, smtpPort, inboxPort] = [
    await getPort(),
    await getPort(),
    await getPort(),
    await getPort(),
  ];
  const serverUrl = `http://localhost:${serverPort}`;
  const previewUrl = `http://localhost:${previewPort}`;
  const databaseName = `gigbag_e2e_${process.pid}_${Date.now()}`;

  buildDevServer();
  const preview = await startBuiltPreview(
    previewPort,
    serverUrl,
    process.env.PREVIEW_MODE === 'development',
  );
  await createDatabaseIfMissing(databaseName);
  const storageDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'gigbag-e2e-'));
  const inbox = await startInbox(smtpPort, inboxPort);
  const server = await startDevServer(serverPort, {
    DATABASE_URL: getDatabaseUrl(databaseName),
    SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
    PREVIEW_URL: previewUrl,
    STORAGE_DIRECTORY: storageDirectory,
  });

  async function stopServices() {
    await Promise.all([stopProcess(server), inbox.stop(), preview.stop()]);
    await dropDatabase(databaseName);
    fs.rmSync(storageDirectory, {recursive: true});
  }

  const demoBand = await seedDemoBand(serverUrl).catch(async error => {
    await stopServices();
    throw error;
  });
  process.env.E2E_SERVICES = JSON.stringify({
    serverUrl,
    previewUrl,
    inboxUrl: `http://127.0.0.1:${inboxPort}`,
    databaseUrl: getDatabaseUrl(databaseName),
    demoBand,
  });
  return stopServices;
}
