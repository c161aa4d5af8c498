import {randomUUID} from 'node:crypto';
import type {
  CreateChannelRequest,
  Message,
  ReactionKind,
  SendMessageRequest,
} from '../../src/services/api';
import type {ApiClient} from './ApiClient';
import type {SeedStep} from './types';
import {posterBytes, uploadFile} from './uploadFile';

export const seedChat: SeedStep = async ({bandId, users: {nia, theo, priya, marta, jonas}}) => {
  const createChannel = async (request: Omit<CreateChannelRequest, 'id'>) =>
    (
      await nia.call('createChannel', {
        bandId,
        createChannelRequest: {id: randomUUID(), ...request},
      })
    ).id;
  const createDirectMessage = (other: ApiClient) =>
    createChannel({kind: 'dm', memberIds: [other.user.id]});
  const sendMessage = (
    author: ApiClient,
    channelId: string,
    text: string,
    fields?: Partial<SendMessageRequest>,
  ) =>
    author.call('sendMessage', {
      bandId,
      channelId,
      sendMessageRequest: {id: randomUUID(), text, ...fields},
    });
  const markRead = ({channelId, id: messageId}: Message, ...readers: ApiClient[]) =>
    Promise.all(
      readers.map(reader =>
        reader.call('advanceReadMark', {bandId, channelId, advanceReadMarkRequest: {messageId}}),
      ),
    );
  const addReaction = (
    {channelId, id: messageId}: Message,
    kind: ReactionKind,
    ...members: ApiClient[]
  ) =>
    Promise.all(
      members.map(member => member.call('addReaction', {bandId, channelId, messageId, kind})),
    );

  const [general] = (await nia.call('listChannels', {bandId})).items.map(channel => channel.id);
  const [setlist] = (await nia.call('listSetlists', {bandId})).items;
  const [song] = (await nia.call('listSongs', {bandId})).items;

  const gearTalk = await createChannel({name: 'gear-talk'});
  await sendMessage(jonas, gearTalk, 'One more pedal, I promise');
  await nia.call('setChannelMute', {
    bandId,
    channelId: gearTalk,
    setChannelMuteRequest: {muted: true},
  });

  const bookings = await createChannel({name: 'bookings'});
  await sendMessage(
    theo,
    bookings,
    'The Copper Room needs our rider by Friday. Load-in map: https://example.com/copper-room',
  );
  const poster = await uploadFile(
    priya,
    {bandId, channelId: bookings},
    new File([posterBytes], 'Poster draft.png'),
  );
  await sendMessage(priya, bookings, '', {attachmentIds: [poster.id]});
  await markRead(await sendMessage(nia, bookings, 'Sent them our rider'), nia, theo);

  const newSongs = await createChannel({name: 'new-songs'});
  await sendMessage(priya, newSongs, 'Could this one go up a tone?', {
    card: song && {type: 'song', id: song.id},
  });
  await sendMessage(theo, newSongs, 'Demo of the new bridge is up');

  await markRead(
    await sendMessage(nia, await createDirectMessage(jonas), 'Thanks for the lift!'),
    jonas,
  );
  await markRead(
    await sendMessage(theo, await createDirectMessage(theo), 'I have your capo again'),
    nia,
  );
  await sendMessage(priya, await createDirectMessage(priya), 'Can we run the harmony first?');

  await sendMessage(theo, general, 'Copper Room is sold out!');
  const twoSets = await sendMessage(
    theo,
    general,
    'They want two sets and a short break in between.',
  );
  await addReaction(twoSets, 'fire', nia, priya, marta, jonas);
  await addReaction(twoSets, 'like', marta, jonas);
  const {id: parentId} = await sendMessage(priya, general, 'First go at the running order', {
    card: setlist && {type: 'setlist', id: setlist.id},
  });
  await sendMessage(theo, general, 'Could Last Bus close set one? I need the break to retune.', {
    parentId,
  });
  await sendMessage(marta, general, 'Yes please.', {parentId});
  await addReaction(
    await sendMessage(marta, general, 'And the waltz to open set two.', {parentId}),
    'like',
    nia,
    theo,
    priya,
  );
  await markRead(
    await sendMessage(nia, general, 'Agreed. I’ll move them both now.', {parentId}),
    theo,
    priya,
    marta,
    jonas,
  );
  await markRead(
    await sendMessage(nia, general, 'Love it. Who’s bringing drums?'),
    nia,
    theo,
    priya,
    marta,
  );
  await sendMessage(
    marta,
    general,
    `I can bring the small kit, if <@${jonas.user.id}> has room in the van`,
  );
};
