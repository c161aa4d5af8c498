import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';
import {times} from 'lodash';
import {
  createChannel,
  LONG_PRESS,
  openConversation,
  postMessages,
  searchMessages,
  typeAndSend,
} from '../support/chat';
import {chooseFiles, posterFile} from '../support/files';
import {
  captureScreen,
  createTestBand,
  createUser,
  expect,
  getButton,
  getDemoBand,
  getField,
  getText,
  openTab,
  setOffline,
  test,
} from '../support/test';
import type {OpenApp} from '../support/test';

async function openDemoChat(openApp: OpenApp): Promise<Page> {
  const {bandId, users} = getDemoBand();
  const page = await openApp(users.nia, bandId);
  // Reading here must not change the unread counts of the shared band.
  await page.route('**/read-mark', route =>
    route.fulfill({status: 204, headers: {'Access-Control-Allow-Origin': '*'}}),
  );
  await openTab(page, 'Chat');
  return page;
}

test('chat list and new conversations', async ({openApp}) => {
  const page = await openDemoChat(openApp);
  await captureScreen(page, 'chat-list');
  await getButton(page, 'New conversation').click();
  await captureScreen(page, 'chat-new');
  await getButton(page, /^New channel/).click();
  await getField(page, 'Channel name').fill('General');
  await getButton(page, 'Create').click();
  await expect(getText(page, /already a channel/)).toBeVisible();
  await captureScreen(page, 'chat-new-channel-error');
  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();
  await getButton(page, 'New conversation').click();
  await getButton(page, /^New direct message/).click();
  await page.getByRole('checkbox', {name: 'Marta Quill'}).click();
  await captureScreen(page, 'chat-new-direct-message');
});

test('message search', async ({openApp}) => {
  const page = await openDemoChat(openApp);
  await searchMessages(page, '');
  await captureScreen(page, 'chat-search-start');
  await page.getByRole('searchbox').fill('room');
  await expect(getButton(page, /sold out/)).toBeVisible();
  await captureScreen(page, 'chat-search');
  await page.getByRole('searchbox').fill('theremin');
  await expect(getText(page, 'No messages found')).toBeVisible();
  await captureScreen(page, 'chat-search-empty');
  await setOffline(page, true);
  await page.getByRole('searchbox').fill('van');
  await expect(getText(page, 'Couldn’t search')).toBeVisible();
  await captureScreen(page, 'chat-search-offline');
});

test('conversations', async ({openApp}) => {
  const {bandId, users} = getDemoBand();
  const page = await openDemoChat(openApp);
  await openConversation(page, 'bookings');
  await expect(getButton(page, /Poster draft/).locator('img')).toBeAttached();
  await captureScreen(page, 'chat-image');
  await getButton(page, 'More options').click();
  await captureScreen(page, 'chat-channel-menu');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await openConversation(page, 'Priya Sandell');
  await captureScreen(page, 'chat-direct-message');
  await getButton(page, 'Back').click();

  await openConversation(page, 'general');
  const typist = await openConversation(await openApp(users.priya, bandId), 'general');
  await getField(typist, 'Message').fill('I');
  await expect(getText(page, 'Priya is typing')).toBeVisible();
  await captureScreen(page, 'chat-conversation');
  await getText(page, /^They want two sets/).click(LONG_PRESS);
  await captureScreen(page, 'chat-message-actions');
  await getButton(page, 'Close').click();
  await getButton(page, '4 replies').click();
  await captureScreen(page, 'chat-thread');
});

test('the composer', async ({openApp}) => {
  const page = await openConversation(await openDemoChat(openApp), 'general');
  // react-native-web blurs the field on any scroll of the list, so each step focuses it again.
  await getField(page, 'Message').fill('Thanks ');
  await getField(page, 'Message').press('@');
  await expect(getButton(page, 'Mention Theo Brandt')).toBeVisible();
  await captureScreen(page, 'chat-mention');
  await getField(page, 'Message').fill('This is the one I meant. Could you have a listen?');
  await getButton(page, 'Add to message').click();
  await captureScreen(page, 'chat-attach');
  await getButton(page, 'Song').click();
  await expect(page.getByRole('searchbox')).toBeVisible();
  await captureScreen(page, 'chat-share-song');
  await getButton(page, /BPM/).first().click();
  await captureScreen(page, 'chat-draft-with-song');
});

test('attachments and editing', async ({openApp}) => {
  const {bandId, admin} = await createTestBand();
  const page = await openConversation(await openApp(admin, bandId), 'general');
  await getButton(page, 'Add to message').click();
  await chooseFiles(page, 'File', {
    name: 'Bridge idea.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('Am F C G'),
  });
  await expect(getButton(page, 'Remove Bridge idea.txt')).toBeVisible();
  await page.route(/Poster/, route => route.abort());
  await getButton(page, 'Add to message').click();
  await chooseFiles(page, 'File', posterFile);
  await expect(getButton(page, 'Retry upload of Poster.png')).toBeVisible();
  await captureScreen(page, 'chat-attachment-failed');

  await getButton(page, 'Remove Poster.png').click();
  await typeAndSend(page, 'Chords for the bridge');
  await expect(getText(page, /· Sent$/)).toBeVisible();
  await getText(page, 'Chords for the bridge').click(LONG_PRESS);
  await getButton(page, 'Edit message').click();
  await captureScreen(page, 'chat-edit');
  await page.getByRole('textbox', {name: 'Edit message'}).fill('La la '.repeat(670));
  await captureScreen(page, 'chat-too-long');
});

test('history that is not on the phone', async ({openApp}) => {
  const {bandId, admin} = await createTestBand();
  await postMessages(admin, bandId, [
    'The door code is 4711',
    ...times(120, index => `Take ${index + 1}`),
  ]);
  const page = await openApp(admin, bandId);
  await openTab(page, 'Chat');
  await searchMessages(page, 'door');
  await page.route(/aroundId/, () => {});
  await getButton(page, /door code/).click();
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  await captureScreen(page, 'chat-loading');
  await getButton(page, 'Back').click();
  await page.route(/aroundId/, route => route.abort());
  await getButton(page, /door code/).click();
  await expect(getText(page, 'Couldn’t load these messages')).toBeVisible();
  await captureScreen(page, 'chat-error');
  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await expect(getButton(page, 'Jump to latest')).toBeVisible();
  await captureScreen(page, 'chat-search-result');
});

test('a channel that is deleted before a message is sent', async ({openApp}) => {
  const {bandId, admin, member} = await createTestBand();
  const channelId = await createChannel(admin, bandId, 'gear');
  const page = await openConversation(await openApp(member, bandId), 'gear');
  await setOffline(page, true);
  await typeAndSend(page, 'Selling my fuzz pedal, if anyone wants it before it goes online');
  await getField(page, 'Message').fill('And the spare cab');
  await admin.call('deleteChannel', {bandId, channelId});
  await setOffline(page, false);
  await expect(getText(page, 'This conversation is gone')).toBeVisible();
  await captureScreen(page, 'chat-channel-deleted');
  await getButton(page, 'Back').first().click();
  await expect(getButton(page, /Selling my fuzz/)).toBeVisible();
  await captureScreen(page, 'chat-list-not-sent');
  await getButton(page, /Selling my fuzz/).click();
  await captureScreen(page, 'chat-not-sent-actions');
});

test('a band of one', async ({openApp}) => {
  const user = await createUser('Ada Lane');
  const band = await user.call('createBand', {createBandRequest: {name: 'Solo'}});
  const page = await openApp(user, band.id);
  await openTab(page, 'Chat');
  await getButton(page, 'New direct message').click();
  await captureScreen(page, 'chat-new-direct-message-empty');
});

test('a new band, offline on a narrow phone', async ({openApp}) => {
  const {bandId, admin, member} = await createTestBand();
  const page = await openApp(member, bandId, {viewport: {width: 320, height: 640}});
  await openTab(page, 'Chat');
  await captureScreen(page, 'chat-list-new-band');
  await openConversation(page, 'general');
  await captureScreen(page, 'chat-empty');

  const [{channelId}] = await postMessages(admin, bandId, [
    'Load-in is at five: https://example.com/the-copper-room/getting-here',
  ]);
  // The server refuses a card of a song that the band never had.
  await page.evaluate(
    item => window.gigbag.core.store.dispatch({type: 'outbox/itemQueued', payload: item}),
    {
      kind: 'message',
      bandId,
      queuedAt: new Date().toISOString(),
      payload: {
        id: randomUUID(),
        channelId,
        text: 'Opening with this',
        card: {type: 'song', id: randomUUID()},
      },
    },
  );
  await expect(getText(page, 'Not sent')).toBeVisible();
  await setOffline(page, true);
  await typeAndSend(page, 'I’ll pick you up');
  await captureScreen(page, 'chat-offline-failed');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'chat-list-offline');
});

test('a direct message with a former member', async ({openApp}) => {
  const {bandId, admin, member} = await createTestBand();
  const {id: channelId} = await member.call('createChannel', {
    bandId,
    createChannelRequest: {id: randomUUID(), kind: 'dm', memberIds: [admin.user.id]},
  });
  await member.call('sendMessage', {
    bandId,
    channelId,
    sendMessageRequest: {id: randomUUID(), text: 'Thanks for everything. Keep the stand.'},
  });
  await admin.call('removeMember', {bandId, userId: member.user.id});
  const page = await openConversation(await openApp(admin, bandId), 'Ben Ortiz');
  await captureScreen(page, 'chat-former-member');
});
