import {randomUUID} from 'node:crypto';
import {addMember} from '../../dev/seed/ApiClient';
import {uploadFile} from '../../dev/seed/uploadFile';
import {fieldLimits} from '../../src/services/api';
import {createGig, getDate} from './calendar';
import {postMessages} from './chat';
import {createUser} from './services';
import type {TestBand} from './services';
import {addSong} from './songs';

const FILLER = ' Достопримечательности 夜の港 Ωκεανός Donaudampfschifffahrt أغنية';

/** Pads prefix to maxLength with long words in five scripts. */
function padText(prefix: string, {maxLength}: {maxLength: number}): string {
  return prefix.padEnd(maxLength, FILLER).trim();
}

async function addMusicAndGig({bandId, admin}: TestBand): Promise<void> {
  const {SongFields, SetlistItemInput, CreateSetlistRequest, EventFields} = fieldLimits;
  const song = await addSong(admin, bandId, {
    title: padText('Song', SongFields.title),
    artist: padText('Artist', SongFields.artist),
    key: 'C#m',
    tempo: SongFields.tempo.maximum,
    durationSec: SongFields.durationSec.maximum,
    lyrics: `[C#m7b5/G#]${FILLER}\n[F#]夜の港に灯りがともり船は静かに[G#7]帰ってくる夜の港に灯りがともる`,
  });
  const setlist = await admin.call('createSetlist', {
    bandId,
    createSetlistRequest: {
      id: randomUUID(),
      name: padText('Setlist', CreateSetlistRequest.name),
      items: [
        {type: 'song', songId: song.id, note: padText('Note', SetlistItemInput.note)},
        {type: 'break', durationSec: 900, label: padText('Break', SetlistItemInput.label)},
      ],
    },
  });
  await createGig(admin, bandId, {
    title: padText('Gig', EventFields.title),
    venue: padText('Venue', EventFields.venue),
    contact: padText('Contact', EventFields.contact),
    setlistId: setlist.id,
    schedule: ['18:00', '19:00', '21:00'].map(time => ({
      label: padText('Item', fieldLimits.EventScheduleItem.label),
      time,
    })),
  });
}

async function addBandRecords({bandId, admin, member}: TestBand): Promise<void> {
  const {CreateKittyEntryRequest, CreatePollRequest, NewPollOption} = fieldLimits;
  for (const author of [admin, member]) {
    await author.call('createKittyEntry', {
      bandId,
      createKittyEntryRequest: {
        id: randomUUID(),
        type: 'income',
        amountMinor: CreateKittyEntryRequest.amountMinor.maximum,
        description: padText('Entry', CreateKittyEntryRequest.description),
        date: getDate(-1),
        payerId: author.user.id,
      },
    });
  }
  await member.call('createPoll', {
    bandId,
    createPollRequest: {
      id: randomUUID(),
      question: padText('Poll', CreatePollRequest.question),
      options: ['Yes', 'No'].map(prefix => ({text: padText(prefix, NewPollOption.text)})),
      multi: false,
      closesAt: `${getDate(3)}T18:00:00Z`,
    },
  });
  await admin.call('createAnnouncement', {
    bandId,
    createAnnouncementRequest: {
      id: randomUUID(),
      text: padText('Announcement', fieldLimits.CreateAnnouncementRequest.text),
      pinned: true,
    },
  });
  await admin.call('createChannel', {
    bandId,
    createChannelRequest: {id: randomUUID(), kind: 'dm', memberIds: [member.user.id]},
  });
  await postMessages(member, bandId, [`<@${admin.user.id}>${FILLER}`]);
  await uploadFile(
    member,
    {bandId},
    new File(['text'], `${padText('File', {maxLength: 200})}.txt`),
  );
}

/** Creates a band whose names have the longest allowed length. Each starts with its kind, as "Gig". */
export async function createLongNamesBand(): Promise<TestBand> {
  const {CreateBandRequest, SignUpRequest} = fieldLimits;
  const admin = await createUser(padText('Александра', SignUpRequest.displayName));
  const member = await createUser('Wolfeschlegelsteinhausenbergerdorffwelch');
  const {id: bandId} = await admin.call('createBand', {
    createBandRequest: {
      name: padText('Band', CreateBandRequest.name),
      genre: padText('Genre', CreateBandRequest.genre),
      currency: 'CHF',
    },
  });
  await addMember(bandId, admin, member);
  const band = {bandId, admin, member};
  await addMusicAndGig(band);
  await addBandRecords(band);
  return band;
}
