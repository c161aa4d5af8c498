import {fireEvent, screen, within} from '@testing-library/react-native';
import {times} from 'lodash';
import {Modal} from 'react-native';
import {buildEvent} from '../../../dev/testing/calendarFixtures';
import {buildKittyEntry, kittyEntryRequest} from '../../../dev/testing/kittyFixtures';
import {renderApp} from '../../../dev/testing/renderApp';
import {startOfflineBand} from '../../../dev/testing/testCore';
import {waitForLibraryTimers} from '../../../dev/testing/waitForLibraryTimers';
import {addKittyEntry} from '../../core/kitty/kittyThunks';
import {itemFailed} from '../../core/outbox/outboxSlice';
import {DAY_MS} from '../../domain/timeUnits';

const gig = buildEvent({
  start: new Date(Date.now() + DAY_MS).toISOString(),
  end: new Date(Date.now() + 2 * DAY_MS).toISOString(),
});
const income = buildKittyEntry({id: 'income', eventId: gig.id, amountMinor: 5000});

const pressButton = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', {name}));

async function openGig(core: Parameters<typeof renderApp>[0]) {
  await renderApp(core);
  fireEvent.press(screen.getByText(gig.title));
  await waitForLibraryTimers();
}

it('nests the confirmation of a Delete in the open sheet of all entries, as iOS requires', async () => {
  const kittyEntries = times(8, index => ({...income, id: `stored-${index}`}));
  const core = await startOfflineBand({events: [gig], kittyEntries});
  await core.store.dispatch(addKittyEntry({...kittyEntryRequest, eventId: gig.id}));
  core.store.dispatch(itemFailed({id: kittyEntryRequest.id, errorCode: 'validation_failed'}));
  await openGig(core);
  await pressButton('Show all 9');
  const [sheet] = screen.UNSAFE_getAllByType(Modal).filter(modal => modal.props.visible);

  fireEvent.press(within(sheet).getByRole('button', {name: 'Delete'}));

  expect(within(sheet).getByText('Delete this without sending it?')).toBeOnTheScreen();
});

it.each([
  [2000, 1],
  [5000, 0],
])('with costs of %d shows %d hints about a suggested fee', async (amountMinor, expectedCount) => {
  const expense = buildKittyEntry({id: 'expense', eventId: gig.id, type: 'expense', amountMinor});
  await openGig(await startOfflineBand({events: [gig], kittyEntries: [income, expense]}));

  await pressButton(/^Split/);
  await waitForLibraryTimers();

  expect(screen.queryAllByText(/^Suggested fee/)).toHaveLength(expectedCount);
});
