import {mapValues} from 'lodash';
import type {Channel, ChangedResources, Message} from '../../services/api/api.generated';
import {formatChordPro} from '../songImport';
import {buildZip} from './zip';

// A name of 60 code points stays under the 255-byte limit of common file systems.
const MAX_FILE_NAME_LENGTH = 60;
// The first class matches the control characters.
const RESERVED_CHARACTER_PATTERN = /[^ -\uffff]|[\\/:*?"<>|]/g;
const WINDOWS_DEVICE_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

export interface ChannelHistory {
  channel: Channel;
  /** Oldest first, replies included. */
  messages: Message[];
}

export interface BandArchiveSource {
  resources: ChangedResources;
  histories: ChannelHistory[];
}

/** Returns the text of each file by path. Direct messages, their files and practice logs are private, and left out. */
export function listArchiveFiles({
  resources,
  histories,
}: BandArchiveSource): Record<string, string> {
  const recordsByPath = {
    'band.json': resources.bands?.[0] ?? {},
    'members.json': resources.members ?? [],
    'setlists.json': resources.setlists ?? [],
    'events.json': resources.events ?? [],
    'rsvps.json': resources.rsvps ?? [],
    'blocked-dates.json': resources.unavailabilities ?? [],
    'kitty.json': resources.kittyEntries ?? [],
    'polls.json': resources.polls ?? [],
    'announcements.json': resources.announcements ?? [],
    'timeline.json': resources.timelineItems ?? [],
    'files.json': (resources.files ?? []).filter(file => !file.isPrivate),
  };
  const files: Record<string, string> = mapValues(recordsByPath, formatJson);

  const allocatePath = createPathAllocator();
  const songIndex = (resources.songs ?? []).map(song => {
    const path = allocatePath('songs', song.title, 'cho');
    files[path] = formatChordPro(song);
    return {id: song.id, title: song.title, path};
  });
  files['songs.json'] = formatJson(songIndex);

  for (const {channel, messages} of histories.filter(history => history.channel.kind !== 'dm')) {
    files[allocatePath('channels', channel.name, 'json')] = formatJson({
      id: channel.id,
      name: channel.name,
      messages,
    });
  }
  return files;
}

export function buildBandArchive(source: BandArchiveSource): Promise<Uint8Array> {
  return buildZip(listArchiveFiles(source));
}

export function formatJson(value: unknown): string {
  return `${JSON.stringify(value, null, 2)}\n`;
}

/** Returns a function whose paths are distinct also on a file system that ignores case. */
function createPathAllocator() {
  const usedPaths = new Set<string>();
  return (directory: string, name: string, extension: string): string => {
    const stem = `${directory}/${sanitizeFileName(name)}`;
    let path = `${stem}.${extension}`;
    for (let copyNumber = 2; usedPaths.has(path.toLowerCase()); copyNumber++) {
      path = `${stem} (${copyNumber}).${extension}`;
    }
    usedPaths.add(path.toLowerCase());
    return path;
  };
}

function sanitizeFileName(name: string): string {
  return [...name.normalize('NFC')]
    .slice(0, MAX_FILE_NAME_LENGTH)
    .join('')
    .replace(RESERVED_CHARACTER_PATTERN, '_')
    .replace(/^\./, '_')
    .replace(WINDOWS_DEVICE_PATTERN, '$1_');
}
