import {strToU8, Zip, ZipDeflate} from 'fflate';
import {sumBy} from 'lodash';

const BYTES_PER_SLICE = 64 * 1024;

const yieldToEventLoop = () => new Promise<void>(resolve => setTimeout(resolve, 0));

/**
 * Returns a ZIP file of textsByPath. React Native has no worker threads, so it compresses in
 * slices, between which the app handles input.
 */
export async function buildZip(textsByPath: Record<string, string>): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  // ZipDeflate is synchronous, so this callback runs within push and end.
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    chunks.push(chunk);
  });
  let bytesSinceYield = 0;
  for (const [path, text] of Object.entries(textsByPath)) {
    const bytes = strToU8(text);
    const entry = new ZipDeflate(path, {level: 1});
    zip.add(entry);
    for (let offset = 0; offset < bytes.length; offset += BYTES_PER_SLICE) {
      const slice = bytes.subarray(offset, offset + BYTES_PER_SLICE);
      entry.push(slice);
      bytesSinceYield += slice.length;
      if (bytesSinceYield >= BYTES_PER_SLICE) {
        bytesSinceYield = 0;
        await yieldToEventLoop();
      }
    }
    entry.push(new Uint8Array(), true);
  }
  zip.end();
  return concatenateBytes(chunks);
}

function concatenateBytes(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(chunks, chunk => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
