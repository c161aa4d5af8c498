import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';
import {getText, openMoreItem} from './phone';
import type {TestBand} from './services';

/** Opens Announcements with a cached record whose text is an object, which React cannot render. */
export async function crashScreen(page: Page, {bandId, admin}: TestBand): Promise<void> {
  // Home shows the pinned announcement, and so never renders the malformed one.
  await admin.call('createAnnouncement', {
    bandId,
    createAnnouncementRequest: {id: randomUUID(), text: 'Load-in is at five', pinned: true},
  });
  await getText(page, 'Load-in is at five').waitFor();
  const record = {
    id: randomUUID(),
    bandId,
    version: Number.MAX_SAFE_INTEGER,
    authorId: admin.user.id,
    createdAt: new Date().toISOString(),
    pinned: false,
    text: {isMalformed: true},
  };
  await page.evaluate(
    payload => window.gigbag.core.store.dispatch({type: 'resources/recordsSaved', payload}),
    {bandId, resourceType: 'announcements', records: [record]},
  );
  await openMoreItem(page, 'Announcements');
}
