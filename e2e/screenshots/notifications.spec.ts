import {holdAndFailRequests} from '../support/failingRequests';
import {captureScreen, createUser, getButton, getDemoBand, setOffline, test} from '../support/test';

test('notification settings', async ({openApp}) => {
  const {users, bandId} = getDemoBand();
  const page = await openApp(users.nia, bandId);
  await getButton(page, 'Your account').click();
  await getButton(page, /^Notifications/).click();
  await captureScreen(page, 'notifications');
  await getButton(page, 'Back').click();
  await page.evaluate(() => (window.gigbag.notifications.isPermitted = false));
  await setOffline(page, true);
  await getButton(page, /^Notifications/).click();
  await captureScreen(page, 'notifications-denied-offline');
  await getButton(page, /^Gig and rehearsal reminders/).click();
  await captureScreen(page, 'notifications-reminders');
});

test('notification settings while loading and after a failure', async ({openApp}) => {
  const {token, user} = await createUser('Nia Farrow');
  const page = await openApp();
  const releaseRequests = await holdAndFailRequests(page, '/me/notification-settings');
  await page.evaluate(auth => window.gigbag.signIn(auth), {token, user});
  await getButton(page, 'Your account').click();
  await getButton(page, /^Notifications/).click();
  await captureScreen(page, 'notifications-loading');
  releaseRequests();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'notifications-error');
});
