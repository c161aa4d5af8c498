import {holdAndFailRequests} from '../support/failingRequests';
import {captureScreen, createTestBand, getButton, openTab, test} from '../support/test';

// The screens under More open only after the first sync.
for (const tabName of ['Chat', 'Songs', 'Setlists', 'Calendar', 'More'] as const) {
  test(`${tabName} before the first sync, and after its failure`, async ({openApp}) => {
    const {member} = await createTestBand();
    const page = await openApp();
    const releaseRequests = await holdAndFailRequests(page, '/bands/*/changes*');
    await page.evaluate(auth => window.gigbag.signIn(auth), {
      token: member.token,
      user: member.user,
    });
    await getButton(page, /^Test Band/).click();
    await openTab(page, tabName);
    await captureScreen(page, `first-sync-${tabName.toLowerCase()}-loading`);
    releaseRequests();
    await getButton(page, 'Try again').waitFor();
    await captureScreen(page, `first-sync-${tabName.toLowerCase()}-error`);
  });
}
