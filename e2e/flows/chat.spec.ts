import type {Page} from '@playwright/test';
import {times} from 'lodash';
import {
  createChannel,
  getGeneralChannelId,
  LONG_PRESS,
  openConversation,
  postMessages,
  searchMessages,
  typeAndSend,
} from '../support/chat';
import {chooseFiles, posterFile} from '../support/files';
import {
  createTestBand,
  expect,
  getButton,
  getField,
  getText,
  openTab,
  restartApp,
  setOffline,
  test,
} from '../support/test';
import type {OpenApp} from '../support/test';

const listNumberedTexts = (count: number) => times(count, index => `Message ${index}`);

test('acceptance 3: Real-time messaging', async ({openApp}) => {
  const {bandId, admin, member} = await createTestBand();
  const sender = await openConversation(await openApp(admin, bandId), 'general');
  const receiver = await openConversation(await openApp(member, bandId), 'general');
  await expect(getText(receiver, 'Start the conversation')).toBeVisible();

  await typeAndSend(sender, 'hi');
  await expect(getText(receiver, 'hi')).toBeVisible({timeout: 2000});
  await getText(receiver, 'hi').click();
  await typeAndSend(receiver, 'hello', 'Reply');

  await expect(getButton(sender, '1 reply')).toBeVisible();
});

for (const restarts of [false, true]) {
  test(`acceptance 4: Offline send${restarts ? ', across a restart' : ''}`, async ({openApp}) => {
    const {bandId, admin} = await createTestBand();
    const page = await openConversation(await openApp(admin, bandId), 'general');
    await setOffline(page, true);

    await typeAndSend(page, 'On my way');
    if (restarts) {
      await restartApp(page);
      await openConversation(page, 'general');
    }
    await expect(getText(page, 'Pending')).toBeVisible();
    await setOffline(page, false);

    await expect(getText(page, /· Sent$/)).toBeVisible();
    await expect(getText(page, 'On my way')).toHaveCount(1);
    const channelId = await getGeneralChannelId(admin, bandId);
    expect((await admin.call('listMessages', {bandId, channelId})).items).toHaveLength(1);
  });
}

test('shows that another member is typing', async ({openApp}) => {
  const {bandId, admin, member} = await createTestBand();
  const typist = await openConversation(await openApp(admin, bandId), 'general');
  const watcher = await openConversation(await openApp(member, bandId), 'general');

  await getField(typist, 'Message').fill('h');

  await expect(getText(watcher, 'Ada is typing')).toBeVisible();
});

test('reading a direct message clears its badge and tells the sender', async ({openApp}) => {
  const {bandId, admin, member} = await createTestBand();
  const sender = await openApp(admin, bandId);
  const reader = await openApp(member, bandId);
  await openTab(sender, 'Chat');
  await getButton(sender, 'New direct message').click();
  await sender.getByRole('checkbox', {name: 'Ben Ortiz'}).click();
  await getButton(sender, 'Start').click();
  await typeAndSend(sender, 'Got a minute?');
  await expect(reader.getByRole('tab', {name: 'Chat, 1 unread'})).toBeVisible();

  await openConversation(reader, 'Ada Lane');

  await expect(getText(sender, /· Read$/)).toBeVisible();
  await getButton(reader, 'Back').click();
  await expect(getButton(reader, /^Ada Lane, Got a minute/)).toBeVisible();
});

test('a long press mutes a channel', async ({openApp}) => {
  const {bandId, member} = await createTestBand();
  const page = await openApp(member, bandId);
  await openTab(page, 'Chat');

  await getButton(page, /^general,/).click(LONG_PRESS);

  await expect(getButton(page, /^general, Muted/)).toBeVisible();
});

test('an admin creates a channel', async ({openApp}) => {
  const {bandId, admin} = await createTestBand();
  const page = await openApp(admin, bandId);
  await openTab(page, 'Chat');

  await getButton(page, 'New conversation').click();
  await getButton(page, /^New channel/).click();
  await getField(page, 'Channel name').fill('gear');
  await getButton(page, 'Create').click();

  await expect(page.getByRole('heading', {name: '#gear'})).toBeVisible();
});

async function openChannelMenu(openApp: OpenApp): Promise<Page> {
  const {bandId, admin} = await createTestBand();
  await createChannel(admin, bandId, 'gear');
  const page = await openConversation(await openApp(admin, bandId), 'gear');
  await getButton(page, 'More options').click();
  return page;
}

test('an admin renames a channel', async ({openApp}) => {
  const page = await openChannelMenu(openApp);

  await getButton(page, 'Rename channel').click();
  await getField(page, 'Channel name').fill('pedals');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', {name: '#pedals'})).toBeVisible();
});

test('an admin deletes a channel', async ({openApp}) => {
  const page = await openChannelMenu(openApp);

  await getButton(page, 'Delete channel').click();
  await getButton(page, 'Delete').click();

  await expect(getButton(page, /^general,/)).toBeVisible();
  await expect(getButton(page, /^gear,/)).toHaveCount(0);
});

test('a message queued for a deleted channel can be copied', async ({openApp}) => {
  const {bandId, admin, member} = await createTestBand();
  const channelId = await createChannel(admin, bandId, 'gear');
  const page = await openConversation(await openApp(member, bandId), 'gear');
  await setOffline(page, true);
  await typeAndSend(page, 'Selling my fuzz');
  await getButton(page, 'Back').click();

  await admin.call('deleteChannel', {bandId, channelId});
  await setOffline(page, false);
  await getButton(page, /Selling my fuzz.*deleted/).click();
  await getButton(page, 'Copy text').click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('Selling my fuzz');
});

/** Opens #general, which holds one message, for its author and for another member. */
async function openSharedMessage(openApp: OpenApp): Promise<{author: Page; reader: Page}> {
  const {bandId, admin, member} = await createTestBand();
  await postMessages(admin, bandId, ['Doors at 7']);
  const author = await openConversation(await openApp(admin, bandId), 'general');
  const reader = await openConversation(await openApp(member, bandId), 'general');
  await expect(getText(reader, 'Doors at 7')).toBeVisible();
  return {author, reader};
}

test('a reaction reaches the author', async ({openApp}) => {
  const {author, reader} = await openSharedMessage(openApp);

  await getText(reader, 'Doors at 7').click(LONG_PRESS);
  await getButton(reader, 'Fire').click();

  await expect(getButton(author, 'Fire: Ben')).toBeVisible();
});

test('an edit reaches the other member', async ({openApp}) => {
  const {author, reader} = await openSharedMessage(openApp);

  await getText(author, 'Doors at 7').click(LONG_PRESS);
  await getButton(author, 'Edit message').click();
  await author.getByRole('textbox', {name: 'Edit message'}).fill('Doors at 8');
  await getButton(author, 'Save changes').click();

  await expect(getText(reader, /^Doors at 8\s+edited$/)).toBeVisible();
});

test('a deletion reaches the other member', async ({openApp}) => {
  const {author, reader} = await openSharedMessage(openApp);

  await getText(author, 'Doors at 7').click(LONG_PRESS);
  await getButton(author, 'Delete message').click();
  await getButton(author, 'Delete').click();

  await expect(getText(reader, 'Doors at 7')).toHaveCount(0);
});

test('a chosen mention is stored as a user ID', async ({openApp}) => {
  const {bandId, admin, member} = await createTestBand();
  const page = await openConversation(await openApp(admin, bandId), 'general');

  await getField(page, 'Message').pressSequentially('Hi @be');
  await getButton(page, 'Mention Ben Ortiz').click();
  await getButton(page, 'Send').click();

  await expect(getText(page, /· Sent$/)).toBeVisible();
  const [{lastMessage}] = (await member.call('listChannels', {bandId})).items;
  expect(lastMessage?.text).toBe(`Hi <@${member.user.id}>`);
});

test('an image sent in chat shows inline for the other member', async ({openApp}) => {
  const {bandId, admin, member} = await createTestBand();
  const sender = await openConversation(await openApp(admin, bandId), 'general');
  const receiver = await openConversation(await openApp(member, bandId), 'general');

  await getButton(sender, 'Add to message').click();
  await chooseFiles(sender, 'File', posterFile);
  await getButton(sender, 'Send').click();

  await expect(getButton(receiver, /Poster\.png/).locator('img')).toHaveJSProperty(
    'naturalWidth',
    960,
  );
});

test('a draft survives a restart', async ({openApp}) => {
  const {bandId, admin} = await createTestBand();
  const page = await openConversation(await openApp(admin, bandId), 'general');
  await getField(page, 'Message').fill('Half a thought');

  await restartApp(page);
  await openConversation(page, 'general');

  await expect(getField(page, 'Message')).toHaveValue('Half a thought');
});

test('opens at the first unread message and jumps to the latest', async ({openApp}) => {
  const {bandId, admin, member} = await createTestBand();
  const {channelId, id: messageId} = (await postMessages(admin, bandId, listNumberedTexts(60)))[29];
  await member.call('advanceReadMark', {bandId, channelId, advanceReadMarkRequest: {messageId}});
  const page = await openConversation(await openApp(member, bandId), 'general');
  await expect(getText(page, /New messages$/)).toBeInViewport();
  await expect(getText(page, 'Message 30')).toBeInViewport();

  await getButton(page, 'Jump to latest').click();

  await expect(getText(page, 'Message 59')).toBeInViewport();
});

test('a short conversation with an unread message opens without scrolling', async ({openApp}) => {
  const {bandId, admin, member} = await createTestBand();
  await postMessages(admin, bandId, ['Doors at 7']);
  const page = await openApp(member, bandId);
  const scrollEvents = await page.evaluateHandle(() => {
    const events: Event[] = [];
    document.addEventListener('scroll', event => events.push(event), {capture: true});
    return events;
  });
  const readMarkResponse = page.waitForResponse('**/read-mark');

  await openConversation(page, 'general');
  await readMarkResponse;

  expect(await scrollEvents.evaluate(events => events.length)).toBe(0);
});

test('a conversation that outgrows the screen follows new messages', async ({openApp}) => {
  const {bandId, admin, member} = await createTestBand();
  await postMessages(admin, bandId, listNumberedTexts(12));
  const page = await openConversation(await openApp(admin, bandId), 'general');

  for (const text of times(8, index => `Take ${index}`)) {
    await postMessages(member, bandId, [text]);
    await expect(getText(page, text)).toBeInViewport();
  }
});

for (const messageCount of [8, 45]) {
  test(`the last of ${messageCount} messages stays visible when a keyboard takes space`, async ({
    openApp,
  }) => {
    const {bandId, admin, member} = await createTestBand();
    const messages = await postMessages(admin, bandId, listNumberedTexts(messageCount));
    const {channelId, id: messageId} = messages[messageCount - 2];
    await member.call('advanceReadMark', {bandId, channelId, advanceReadMarkRequest: {messageId}});
    const page = await openApp(member, bandId);
    const readMarkResponse = page.waitForResponse('**/read-mark');
    await openConversation(page, 'general');
    await readMarkResponse;

    await page.setViewportSize({width: 390, height: 400});

    await expect(getText(page, `Message ${messageCount - 1}`)).toBeInViewport();
  });
}

test('a long conversation follows new messages, also after a visit to a thread', async ({
  openApp,
}) => {
  const {bandId, admin, member} = await createTestBand();
  await postMessages(admin, bandId, listNumberedTexts(45));
  const page = await openConversation(await openApp(admin, bandId), 'general');
  await getText(page, 'Message 43').click();
  await expect(getText(page, 'No replies yet')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getText(page, 'Message 44')).toBeInViewport();

  await postMessages(member, bandId, ['First', 'Second', 'Third']);

  await expect(getText(page, 'Third')).toBeInViewport();
});

test('scrolling up loads older history', async ({openApp}) => {
  const {bandId, admin} = await createTestBand();
  await postMessages(admin, bandId, listNumberedTexts(120));
  const page = await openConversation(await openApp(admin, bandId), 'general');
  await getText(page, 'Message 115').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(getText(page, 'Message 0')).toBeInViewport({timeout: 300});
  }).toPass({intervals: [100]});
});

test('search opens an old message in its context', async ({openApp}) => {
  const {bandId, admin} = await createTestBand();
  const texts = listNumberedTexts(130);
  texts[40] = 'The door code is 4711';
  await postMessages(admin, bandId, texts);
  const page = await openApp(admin, bandId);
  await openTab(page, 'Chat');

  await searchMessages(page, 'DOOR');
  await getButton(page, /door code/).click();

  await expect(getText(page, 'Message 41')).toBeInViewport();
  await expect(getText(page, 'The door code is 4711')).toBeInViewport();
  await getButton(page, 'Jump to latest').click();
  await expect(getText(page, 'Message 129')).toBeInViewport();
});
