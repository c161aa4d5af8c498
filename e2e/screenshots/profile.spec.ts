import {chooseFiles, posterFile} from '../support/files';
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

test('profiles', async ({openApp}) => {
  const {users, bandId} = getDemoBand();
  const page = await openApp(users.nia, bandId);
  await openMoreItem(page, 'Members');
  await getButton(page, /^Jonas Weil/).click();
  await captureScreen(page, 'profile-as-admin');
  await getButton(page, 'Remove from band').click();
  await captureScreen(page, 'profile-remove');
  await getButton(page, 'Cancel').click();
  await setOffline(page, true);
  await captureScreen(page, 'profile-offline');
  await setOffline(page, false);
  await getButton(page, 'Back').click();
  await getButton(page, /^Nia Farrow/).click();
  await captureScreen(page, 'profile-own');
  await getButton(page, 'Edit profile').click();
  await chooseFiles(page, 'Add a photo', posterFile);
  await getButton(page, 'Change photo').waitFor();
  await captureScreen(page, 'profile-edit');
  await getField(page, 'Name').fill('');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'profile-edit-invalid');
});

test('a long profile on a small phone, as a member', async ({openApp}) => {
  const {bandId, admin, member} = await createTestBand();
  await admin.call('updateMe', {
    updateMeRequest: {
      displayName: 'Maximiliana Featherstonehaugh-Winterbury',
      instruments: ['Electric twelve-string baritone mandolin', 'Keys'],
    },
  });
  const page = await openApp(member, bandId, {viewport: {width: 320, height: 568}});
  await openMoreItem(page, 'Members');
  await getButton(page, /^Maximiliana/).click();
  await captureScreen(page, 'profile-as-member-small');
});

test('the profile of a member who leaves while it is open', async ({openApp}) => {
  const {bandId, admin, member} = await createTestBand();
  const page = await openApp(admin, bandId);
  await openMoreItem(page, 'Members');
  await getButton(page, /^Ben Ortiz/).click();
  await member.call('removeMember', {bandId, userId: member.user.id});
  await getText(page, 'No longer in the band').waitFor();
  await captureScreen(page, 'profile-former-member');
});
