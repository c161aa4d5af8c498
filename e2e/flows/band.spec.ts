import {
  createTestBand,
  createUser,
  expect,
  getButton,
  getField,
  getText,
  openMoreItem,
  openTab,
  test,
} from '../support/test';

test('acceptance 1: Create a band', async ({openApp}) => {
  const page = await openApp(await createUser('Ada Lane'));

  await getButton(page, 'Create band').click();
  await getField(page, 'Band name').fill('Test Band');
  await getButton(page, 'Create').click();

  await expect(getButton(page, 'Switch band, Test Band')).toBeVisible();
  await expect(getText(page, 'Say hello in #general')).toBeVisible();
  await openTab(page, 'Chat');
  await expect(getText(page, 'general')).toBeVisible();
  await openTab(page, 'Songs');
  await expect(getText(page, 'No songs yet')).toBeVisible();
});

test('acceptance 2: Join with an invite code', async ({openApp}) => {
  const {admin, bandId} = await createTestBand();
  const adminPage = await openApp(admin, bandId);
  await openMoreItem(adminPage, 'Members');
  const inviteCode = await getText(adminPage, /^[A-Z2-9]{4} [A-Z2-9]{4}$/).innerText();
  const page = await openApp(await createUser('Cleo Park'));

  await getButton(page, 'Join by invite code').click();
  await getField(page, 'Invite code').fill(inviteCode.toLowerCase());
  await getButton(page, 'Join').click();

  await expect(getText(adminPage, 'Cleo Park')).toBeVisible();
  await openMoreItem(page, 'Timeline');
  await expect(getText(page, 'Cleo Park joined')).toBeVisible();
});

test('a band is created with the chosen currency', async ({openApp}) => {
  const page = await openApp(await createUser('Ada Lane'));
  await getButton(page, 'Create band').click();
  await getField(page, 'Band name').fill('Test Band');

  await getButton(page, /^Kitty currency/).click();
  await getField(page, 'Search currencies').fill('euro');
  await getButton(page, /^Euro/).click();
  await getButton(page, 'Create').click();

  await expect(getText(page, '€0.00')).toBeVisible();
});

test('switching bands shows the other band', async ({openApp}) => {
  const {admin, bandId} = await createTestBand();
  await admin.call('createBand', {createBandRequest: {name: 'Side Project'}});
  const page = await openApp(admin, bandId);

  await getButton(page, 'Switch band, Test Band').click();
  await getButton(page, /^Side Project/).click();

  await expect(getButton(page, 'Switch band, Side Project')).toBeVisible();
});

test('a removed member returns to the band picker with an explanation', async ({openApp}) => {
  const {admin, member, bandId} = await createTestBand();
  const page = await openApp(member, bandId);
  await openMoreItem(page, 'Members');

  await admin.call('removeMember', {bandId, userId: member.user.id});

  await expect(getText(page, 'You’re no longer in Test Band')).toBeVisible();
  await expect(getText(page, 'The stage is empty')).toBeVisible();
});

test('a member leaves the band', async ({openApp}) => {
  const {member, bandId} = await createTestBand();
  const page = await openApp(member, bandId);
  await openMoreItem(page, 'Members');

  await getButton(page, /^Leave Test Band/).click();
  await getButton(page, 'Leave band').click();

  await expect(getText(page, 'The stage is empty')).toBeVisible();
  await expect(getText(page, 'You’re no longer in Test Band')).toBeHidden();
});

test('the last admin is told to promote someone before leaving', async ({openApp}) => {
  const {admin, bandId} = await createTestBand();
  const page = await openApp(admin, bandId);
  await openMoreItem(page, 'Members');

  await getButton(page, /^Leave Test Band/).click();

  await expect(getText(page, 'You’re the only admin')).toBeVisible();
});

test('a sole member deletes the band', async ({openApp}) => {
  const user = await createUser('Ada Lane');
  const band = await user.call('createBand', {createBandRequest: {name: 'Solo'}});
  const page = await openApp(user, band.id);
  await openMoreItem(page, 'Members');

  await getButton(page, /^Delete band/).click();
  await getButton(page.getByRole('dialog'), 'Delete band').click();

  await expect(getText(page, 'The stage is empty')).toBeVisible();
});

test("an admin's edit of the band reaches a member", async ({openApp}) => {
  const {admin, member, bandId} = await createTestBand();
  const [page, memberPage] = [await openApp(admin, bandId), await openApp(member, bandId)];
  await openMoreItem(page, 'Members');

  await getButton(page, 'Edit band').click();
  await getField(page, 'Band name').fill('Renamed');
  await getButton(page, 'Save').click();

  await expect(getButton(memberPage, 'Switch band, Renamed')).toBeVisible();
});

test('replacing the invite code shows the new one', async ({openApp}) => {
  const {admin, bandId} = await createTestBand();
  const page = await openApp(admin, bandId);
  await openMoreItem(page, 'Members');
  const code = getText(page, /^[A-Z2-9]{4} [A-Z2-9]{4}$/);
  const oldCode = await code.innerText();

  await getButton(page, 'Replace invite code').click();
  await getButton(page, 'Replace').click();

  await expect(code).not.toHaveText(oldCode);
});

test('the timeline says that a deleted song was removed', async ({openApp}) => {
  const {admin, bandId} = await createTestBand();
  const songId = crypto.randomUUID();
  await admin.call('createSong', {
    bandId,
    createSongRequest: {id: songId, title: 'Gone', key: 'A', tempo: 100},
  });
  const page = await openApp(admin, bandId);
  await openMoreItem(page, 'Timeline');
  await expect(getButton(page, /You added a song.*Gone/)).toBeVisible();

  await admin.call('deleteSong', {bandId, songId});

  await expect(getText(page, 'This song was removed')).toBeVisible();
});
