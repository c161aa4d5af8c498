import type {Page} from '@playwright/test';
import {createTestBand, expect, getButton, getText, test} from '../support/test';
import type {TestBand} from '../support/test';

const listNotifications = (page: Page) =>
  page.evaluate(() =>
    window.gigbag.notifications.displayed.map(({title, body}) => `${title}: ${body}`),
  );

async function pressFirstNotification(page: Page): Promise<void> {
  await expect.poll(() => listNotifications(page)).toHaveLength(1);
  await page.evaluate(() =>
    window.gigbag.notifications.press(window.gigbag.notifications.displayed[0].target),
  );
}

async function mentionMember({admin, member, bandId}: TestBand): Promise<void> {
  const {
    items: [channel],
  } = await admin.call('listChannels', {bandId});
  await admin.call('sendMessage', {
    bandId,
    channelId: channel.id,
    sendMessageRequest: {id: crypto.randomUUID(), text: `<@${member.user.id}> bring the van`},
  });
}

function postAnnouncement({admin, bandId}: TestBand): Promise<unknown> {
  return admin.call('createAnnouncement', {
    bandId,
    createAnnouncementRequest: {id: crypto.randomUUID(), text: 'Load-in at six'},
  });
}

test('a mention and an announcement reach the member as notifications', async ({openApp}) => {
  const band = await createTestBand();
  const page = await openApp(band.member, band.bandId);

  await mentionMember(band);
  await postAnnouncement(band);

  await expect
    .poll(() => listNotifications(page))
    .toEqual([
      'Ada Lane mentioned you in #general: @Ben Ortiz bring the van',
      'Test Band · Announcement from Ada Lane: Load-in at six',
    ]);
});

test('a tap on a notification opens its message in the right band', async ({openApp}) => {
  const band = await createTestBand();
  const otherBand = await band.member.call('createBand', {
    createBandRequest: {name: 'Side Project'},
  });
  const page = await openApp(band.member, otherBand.id);
  await page.waitForFunction(
    id => id in window.gigbag.core.store.getState().resources.cursors,
    band.bandId,
  );
  await mentionMember(band);

  await pressFirstNotification(page);

  await expect(getText(page, /bring the van/)).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Switch band, Test Band')).toBeVisible();
});

test('a kind that is turned off raises no notification', async ({openApp}) => {
  const band = await createTestBand();
  const page = await openApp(band.member, band.bandId);
  await getButton(page, 'Your account').click();
  await getButton(page, /^Notifications/).click();

  await page.getByRole('switch', {name: 'Mentions'}).click();
  await expect
    .poll(() => band.member.call('getNotificationSettings', undefined))
    .toMatchObject({mentions: false});
  await mentionMember(band);
  await postAnnouncement(band);

  await expect
    .poll(() => listNotifications(page))
    .toEqual([expect.stringContaining('Announcement')]);
});
