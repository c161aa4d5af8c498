import {openEvent} from '../support/calendar';
import {openConversation} from '../support/chat';
import {createLongNamesBand} from '../support/longNames';
import {captureScreen, getButton, openMoreItem, openTab, test} from '../support/test';

test('long names in the tabs', async ({openApp}) => {
  const {admin, bandId} = await createLongNamesBand();
  const page = await openApp(admin, bandId);
  await captureScreen(page, 'long-home');
  await openTab(page, 'Chat');
  await captureScreen(page, 'long-chat-list');
  await openConversation(page, 'general');
  await captureScreen(page, 'long-conversation');
  await getButton(page, 'Back').click();
  await openTab(page, 'Songs');
  await captureScreen(page, 'long-songs');
  await getButton(page, /Song Дост/).click();
  await captureScreen(page, 'long-song');
  await getButton(page, 'Back').click();
  await openTab(page, 'Setlists');
  await captureScreen(page, 'long-setlists');
  await getButton(page, /^Setlist Дост/).click();
  await captureScreen(page, 'long-setlist');
  await getButton(page, 'Start live gig mode').click();
  await captureScreen(page, 'long-gig-mode');
  await getButton(page, 'Leave live gig mode').click();
  await getButton(page, 'Back').click();
  await openEvent(page, 'Gig');
  await captureScreen(page, 'long-event');
});

test('long names under More', async ({openApp}) => {
  const {admin, bandId} = await createLongNamesBand();
  const page = await openApp(admin, bandId);
  await openTab(page, 'More');
  await captureScreen(page, 'long-more');
  for (const name of ['Kitty', 'Announcements', 'Files', 'Members', 'Timeline', 'Settings']) {
    await openMoreItem(page, name);
    await captureScreen(page, `long-${name.toLowerCase()}`);
    await getButton(page, 'Back').click();
  }
  await openMoreItem(page, 'Polls');
  await captureScreen(page, 'long-polls');
  await getButton(page, /^Poll Дост/).click();
  await captureScreen(page, 'long-poll');
});
