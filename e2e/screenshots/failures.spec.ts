import {createGig, openEvent} from '../support/calendar';
import {crashScreen} from '../support/crash';
import {captureScreen, createTestBand, getButton, getText, test} from '../support/test';

test('the error boundary', async ({openApp}) => {
  const band = await createTestBand();
  const page = await openApp(band.admin, band.bandId);
  await crashScreen(page, band);
  await getButton(page, 'Back to Home').waitFor();
  await captureScreen(page, 'crash');
});

test('an event that is deleted while it is open', async ({openApp}) => {
  const {admin, member, bandId} = await createTestBand();
  const event = await createGig(admin, bandId);
  const page = await openApp(member, bandId);
  await getButton(page, 'Reply to Spring Fair').click();
  await captureScreen(page, 'event-reply');
  await getButton(page, 'Close').click();
  await openEvent(page, 'Spring Fair');
  await admin.call('deleteEvent', {bandId, eventId: event.id});
  await getText(page, 'This event is gone').waitFor();
  await captureScreen(page, 'event-deleted');
});
