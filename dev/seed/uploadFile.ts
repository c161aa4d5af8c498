import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import type {FileItem} from '../../src/services/api';
import type {ApiClient} from './ApiClient';

/** The demo band's poster, as PNG. */
export const posterBytes = new Uint8Array(fs.readFileSync(path.join(__dirname, 'demoPoster.png')));

export async function uploadFile(
  client: ApiClient,
  target: {bandId: string; channelId?: string; songId?: string},
  file: File,
): Promise<FileItem> {
  const body = new FormData();
  body.append('file', file);
  const query = new URLSearchParams({id: randomUUID(), ...target});
  const response = await fetch(`${client.serverUrl}/files?${query}`, {
    method: 'POST',
    body,
    headers: {Authorization: `Bearer ${client.token}`},
  });
  if (!response.ok) {
    throw new Error(`upload of ${file.name} got ${response.status}: ${await response.text()}`);
  }
  return response.json();
}
