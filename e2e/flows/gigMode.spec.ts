import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';
import {
  buildNumberedSongs,
  createSetlistBand,
  reverseSetlist,
  startGigMode,
  startStageSwipe,
  swipeStage,
  testSongs,
} from '../support/setlists';
import {expect, getButton, getText, restartApp, setOffline, test} from '../support/test';
import type {OpenApp} from '../support/test';

const longSong = {...testSongs[0], durationSec: 3, lyrics: `${'Line\n'.repeat(14)}Last line`};

function expectLyrics(page: Page, songName: string): Promise<void> {
  return expect(getText(page, `Words of the ${songName}`)).toBeVisible();
}

/** The admin leads and is on the second song when the member joins. */
async function startLedGig(openApp: OpenApp) {
  const band = await createSetlistBand();
  const [leader, follower] = await Promise.all([
    openApp(band.admin, band.bandId),
    openApp(band.member, band.bandId),
  ]);
  await startGigMode(leader);
  await getButton(leader, 'Lead the band').click();
  await swipeStage(leader, 'left');
  await startGigMode(follower);
  await getButton(follower, 'Following Ada').waitFor();
  await expectLyrics(follower, 'ballad');
  return {band, leader, follower};
}

test('acceptance 10: Live gig mode offline, from a setlist after a cold start', async ({
  openApp,
}) => {
  const {member, bandId} = await createSetlistBand();
  const page = await openApp(member, bandId);
  await setOffline(page, true);
  await restartApp(page);

  await startGigMode(page);

  await expectLyrics(page, 'opener');
  await swipeStage(page, 'left');
  await expectLyrics(page, 'ballad');
  await swipeStage(page, 'left');
  await expectLyrics(page, 'closer');
  await swipeStage(page, 'right');
  await expectLyrics(page, 'ballad');
});

test('reopens at the same song after a restart', async ({openApp}) => {
  const {member, bandId} = await createSetlistBand();
  const page = await openApp(member, bandId);
  await startGigMode(page);
  await getButton(page, 'Next: Ballad').click();

  await setOffline(page, true);
  await restartApp(page);

  await expectLyrics(page, 'ballad');
});

test('a pedal scrolls to the last line before it changes song', async ({openApp}) => {
  const {member, bandId} = await createSetlistBand([longSong, testSongs[1]]);
  const page = await openApp(member, bandId, {reducedMotion: 'reduce'});
  await startGigMode(page);
  await expect(getText(page, 'Last line')).not.toBeInViewport();

  await page.keyboard.press('PageDown');
  await expect(getText(page, 'Last line')).toBeInViewport({ratio: 1});
  await page.keyboard.press('PageDown');

  await expectLyrics(page, 'ballad');
});

test('auto-scroll reaches the last line and stops', async ({openApp}) => {
  const {member, bandId} = await createSetlistBand([longSong]);
  const page = await openApp(member, bandId);
  await startGigMode(page);

  await getButton(page, 'Start auto-scroll').click();

  await expect(getText(page, 'Last line')).toBeInViewport({ratio: 1});
  await expect(getButton(page, 'Start auto-scroll')).toBeVisible();
});

test('the jump sheet of a long setlist opens at the current song', async ({openApp}) => {
  const {member, bandId} = await createSetlistBand(buildNumberedSongs(20));
  const page = await openApp(member, bandId);
  await startGigMode(page);
  await getButton(page, 'Jump to a song').click();
  await getButton(page, /^11. Tune/).click();

  await getButton(page, 'Jump to a song').click();

  await expect(getButton(page, /^11. Tune/)).toBeInViewport();
  await expect(getButton(page, /^1. Tune/)).not.toBeInViewport();
});

test('the jump sheet mounts only a part of a long setlist', async ({openApp}) => {
  const {member, bandId} = await createSetlistBand(buildNumberedSongs(60));
  const page = await openApp(member, bandId);
  await startGigMode(page);

  await getButton(page, 'Jump to a song').click();

  await getButton(page, /^1. Tune/).waitFor();
  expect(await getButton(page, /^\d+. Tune/).count()).toBeLessThan(30);
});

test.describe('with reduced motion', () => {
  async function startGig(openApp: OpenApp, songs = testSongs): Promise<Page> {
    const {member, bandId} = await createSetlistBand(songs);
    const page = await openApp(member, bandId, {reducedMotion: 'reduce'});
    await startGigMode(page);
    return page;
  }

  test('the tempo flash starts only at a tap', async ({openApp}) => {
    const page = await startGig(openApp);
    await expect(page.getByTestId('tempo-flash')).toBeHidden();

    // react-native-web reports no onPressIn for a press under 50 ms.
    await getButton(page, /^Tap tempo/).click({delay: 150});

    await expect(page.getByTestId('tempo-flash')).toBeVisible();
  });

  test('a swipe changes song without moving the stage', async ({openApp}) => {
    const page = await startGig(openApp);
    const chart = page.getByTestId('stage-chart');
    const initialBox = await chart.boundingBox();

    await startStageSwipe(page, 'left');
    expect(await chart.boundingBox()).toEqual(initialBox);
    await page.mouse.up();

    await expectLyrics(page, 'ballad');
  });

  test('auto-scroll moves in steps of several lines', async ({openApp}) => {
    const page = await startGig(openApp, [longSong]);
    const chart = page.getByTestId('stage-chart');
    const firstScroll = await chart.evaluateHandle(element => ({
      offset: new Promise<number>(resolve =>
        element.addEventListener('scroll', () => resolve(element.scrollTop)),
      ),
    }));

    await getButton(page, 'Start auto-scroll').click();

    expect(await firstScroll.evaluate(({offset}) => offset)).toBeGreaterThan(100);
  });
});

test('offers an edit during the show without applying it', async ({openApp}) => {
  const band = await createSetlistBand();
  const page = await openApp(band.member, band.bandId);
  await startGigMode(page);

  await reverseSetlist(band);

  await expect(getText(page, 'The setlist was edited')).toBeVisible();
  await expect(getText(page, 'Song 1 of 3')).toBeVisible();
  await getButton(page, 'Update').click();
  await expect(getText(page, 'Song 3 of 3')).toBeVisible();
});

test('a follower changes song with the leader', async ({openApp}) => {
  const {leader, follower} = await startLedGig(openApp);

  await swipeStage(leader, 'left');

  await expectLyrics(follower, 'closer');
});

test('a follower sees the request that the leader plays', async ({openApp}) => {
  const {band, leader, follower} = await startLedGig(openApp);
  await band.admin.call('createSong', {
    bandId: band.bandId,
    createSongRequest: {
      id: randomUUID(),
      title: 'Encore',
      key: 'C',
      tempo: 90,
      lyrics: 'Words of the encore',
    },
  });

  await getButton(leader, 'Jump to a song').click();
  await getButton(leader, 'Play a request').click();
  await getButton(leader, /Encore/).click();

  await expectLyrics(follower, 'encore');
});

test('a follower who swipes has control until following again', async ({openApp}) => {
  const {leader, follower} = await startLedGig(openApp);

  await swipeStage(follower, 'right');
  await swipeStage(leader, 'left');

  await expectLyrics(follower, 'opener');
  await getButton(follower, 'Follow Ada').click();
  await expectLyrics(follower, 'closer');
});

test('a leader without signal carries on and leads again after reconnecting', async ({openApp}) => {
  const {leader, follower} = await startLedGig(openApp);
  await setOffline(leader, true);
  await getText(leader, 'No signal').waitFor();

  await swipeStage(leader, 'left');
  await expectLyrics(leader, 'closer');
  await setOffline(leader, false);

  await expectLyrics(follower, 'closer');
});
