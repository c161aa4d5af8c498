import {randomUUID} from 'node:crypto';
import {
  openLongPressSheet,
  openConversation,
  postMessages,
  searchMessages,
  typeAndSend,
} from '../support/chat';
import {
  captureScreen,
  createTestBand,
  expect,
  getButton,
  getDemoBand,
  getField,
  getText,
  openTab,
  setOffline,
  test,
} from '../support/test';

test('chat screens', async ({openApp}) => {
  const {bandId, users} = getDemoBand();
  const page = await openApp(users.nia, bandId);
  // Reading here must not change the unread counts of the shared band.
  await page.route('**/read-mark', route =>
    route.fulfill({status: 204, headers: {'Access-Control-Allow-Origin': '*'}}),
  );
  await openTab(page, 'Chat');
  await captureScreen(page, 'chat-list');

  await getButton(page, 'New conversation').click();
  await getButton(page, /^New channel/).click();
  await getField(page, 'Channel name').fill('General');
  await getButton(page, 'Create').click();
  await captureScreen(page, 'chat-new-channel-error');
  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();
  await getButton(page, 'New conversation').click();
  await getButton(page, /^New direct message/).click();
  await page.getByRole('checkbox', {name: 'Marta Quill'}).click();
  await captureScreen(page, 'chat-new-direct-message');
  await getButton(page, 'Close').click();

  await searchMessages(page, 'room');
  await expect(getButton(page, /sold out/)).toBeVisible();
  await captureScreen(page, 'chat-search');
  await page.getByRole('searchbox').fill('theremin');
  await expect(getText(page, 'No messages found')).toBeVisible();
  await captureScreen(page, 'chat-search-empty');
  await getButton(page, 'Back').click();

  await openConversation(page, 'bookings');
  await expect(getButton(page, /Poster draft/).locator('img')).toBeAttached();
  await captureScreen(page, 'chat-image');
  await getButton(page, 'Back').click();

  await openConversation(page, 'general');
  await getField(
    await openConversation(await openApp(users.priya, bandId), 'general'),
    'Message',
  ).fill('I');
  await expect(getText(page, 'Priya is typing')).toBeVisible();
  await captureScreen(page, 'chat-conversation');
  await openLongPressSheet(getText(page, /^They want two sets/));
  await captureScreen(page, 'chat-message-actions');
  await getButton(page, 'Close').click();
  await getButton(page, 'Add to message').click();
  await captureScreen(page, 'chat-attach');
  await getButton(page, 'Song').click();
  await expect(page.getByRole('searchbox')).toBeVisible();
  await captureScreen(page, 'chat-share-song');
  await getButton(page, /BPM/).first().click();
  await getField(page, 'Message').fill(
    'This is the one I meant. Could you have a listen before Thursday, ',
  );
  await getField(page, 'Message').press('@');
  await captureScreen(page, 'chat-mention');
  await getField(page, 'Message').fill('');
  await getButton(page, '4 replies').click();
  await captureScreen(page, 'chat-thread');
});

test('chat states', async ({openApp}) => {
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
});
