import {
  captureScreen,
  createTestBand,
  getButton,
  getDemoBand,
  getField,
  getText,
  openMoreItem,
  setOffline,
  test,
} from '../support/test';

test('practice with a history', async ({openApp}) => {
  const {users, bandId} = getDemoBand();
  const page = await openApp(users.nia, bandId);
  await openMoreItem(page, 'Practice');
  await captureScreen(page, 'practice');
  await page.mouse.wheel(0, 500);
  await captureScreen(page, 'practice-history');
  await getButton(page, /High harmony/)
    .first()
    .click();
  await captureScreen(page, 'practice-editor');
});

test('practice empty and offline on a small phone', async ({openApp}) => {
  const {bandId, member} = await createTestBand();
  const page = await openApp(member, bandId, {viewport: {width: 320, height: 640}});
  await openMoreItem(page, 'Practice');
  await captureScreen(page, 'practice-empty-small');
  await setOffline(page, true);
  await getButton(page, 'Log practice').click();
  await getField(page, 'Minutes').fill('601');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'practice-editor-invalid-small');
  await getField(page, 'Minutes').fill('30');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'practice-offline-small');
});

test('a log that the server refuses', async ({openApp}) => {
  const {bandId, member} = await createTestBand();
  const page = await openApp(member, bandId);
  await page.route('**/practice-logs', route =>
    route.fulfill({
      status: 400,
      headers: {'Access-Control-Allow-Origin': '*'},
      json: {code: 'validation_failed', message: 'date is in the future'},
    }),
  );
  await openMoreItem(page, 'Practice');
  await getButton(page, 'Log practice').click();
  await getField(page, 'Minutes').fill('30');
  await getButton(page, 'Save').click();
  await getText(page, 'Not sent').waitFor();
  await captureScreen(page, 'practice-failed');
});
