import {buildRefusal, mockFetch} from '../../../dev/testing/mockFetch';
import {startOfflineBand, testUser} from '../../../dev/testing/testCore';
import {appearanceChanged} from '../preferences/preferencesSlice';
import {deleteAccount, resetPassword, syncAccount} from './accountThunks';

describe('syncAccount', () => {
  it('adopts an appearance that another device saved', async () => {
    const {store} = await startOfflineBand();
    mockFetch(() => ({body: {...testUser, themeId: 'vinyl', darkMode: 'dark'}}));

    await store.dispatch(syncAccount());

    expect(store.getState().preferences).toMatchObject({themeId: 'vinyl', darkMode: 'dark'});
  });

  it('keeps a theme that is picked while the account loads', async () => {
    const {store} = await startOfflineBand();
    mockFetch(route => {
      if (route !== 'GET /me') {
        return buildRefusal(500, 'internal_error');
      }
      store.dispatch(appearanceChanged({themeId: 'brass'}));
      return {body: {...testUser, themeId: 'vinyl'}};
    });

    await store.dispatch(syncAccount());

    expect(store.getState().preferences.themeId).toBe('brass');
  });
});

describe('resetPassword', () => {
  it('rejects with link_expired when the server asks for the current password', async () => {
    const {store} = await startOfflineBand();
    mockFetch(() => buildRefusal(403, 'wrong_password'));

    await expect(store.dispatch(resetPassword('a new password'))).rejects.toMatchObject({
      code: 'link_expired',
    });
  });
});

describe('deleteAccount', () => {
  it('keeps the session when the server refuses', async () => {
    const {store} = await startOfflineBand();
    mockFetch(() => buildRefusal(409, 'successor_required'));

    await expect(store.dispatch(deleteAccount([]))).rejects.toMatchObject({
      code: 'successor_required',
    });

    expect(store.getState().session.user).toEqual(testUser);
  });
});
