import {PDFDocument} from '@cantoo/pdf-lib';
import type {SeedStep} from './types';
import {posterBytes, uploadFile} from './uploadFile';

const SAMPLE_RATE_HZ = 22_050;
const WAV_HEADER_BYTES = 44;

async function createPdf(name: string, lines: string[]): Promise<File> {
  const document = await PDFDocument.create();
  document.addPage().drawText(lines.join('\n'), {x: 56, y: 770, size: 16, lineHeight: 28});
  return new File([new Uint8Array(await document.save())], name);
}

/** Returns 8-bit mono PCM of a plucked arpeggio, four notes a second. */
function createRecording(name: string, frequenciesHz: number[], durationSec: number): File {
  const sampleCount = SAMPLE_RATE_HZ * durationSec;
  const wav = Buffer.alloc(WAV_HEADER_BYTES + sampleCount);
  wav.write('RIFF');
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // channels
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 28); // bytes per second
  wav.writeUInt16LE(1, 32); // bytes per sample
  wav.writeUInt16LE(8, 34); // bits per sample
  wav.write('data', 36);
  wav.writeUInt32LE(sampleCount, 40);
  for (let index = 0; index < sampleCount; index++) {
    const timeSec = index / SAMPLE_RATE_HZ;
    const frequencyHz = frequenciesHz[Math.floor(timeSec * 4) % frequenciesHz.length];
    const amplitude = 60 * (1 - ((timeSec * 4) % 1));
    wav[WAV_HEADER_BYTES + index] = 128 + amplitude * Math.sin(2 * Math.PI * frequencyHz * timeSec);
  }
  return new File([wav], name);
}

export const seedFiles: SeedStep = async ({bandId, users}) => {
  const {items: songs} = await users.nia.call('listSongs', {bandId});
  const song = songs.find(({title}) => title === 'Glasshouse Hours');
  const stagePlot = ['Stage plot', 'Back: drums, bass', 'Front: keys, vocals, guitar'];
  const techRider = ['Tech rider', '3 vocal microphones', '2 DI boxes', '4 monitor mixes'];

  await uploadFile(
    users.jonas,
    {bandId},
    createRecording('Rehearsal take 3.wav', [196, 247, 294, 247], 60),
  );
  await uploadFile(users.marta, {bandId}, await createPdf('Stage plot.pdf', stagePlot));
  await uploadFile(users.priya, {bandId}, new File([posterBytes], 'Copper Room poster.png'));
  await uploadFile(users.nia, {bandId}, await createPdf('Tech rider.pdf', techRider));
  await uploadFile(
    users.theo,
    {bandId, ...(song && {songId: song.id})},
    createRecording('Glasshouse demo.wav', [220, 262, 330, 392], 20),
  );
};
