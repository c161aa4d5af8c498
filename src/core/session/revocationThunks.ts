import {revokeSession} from '../../services/api/revokeSession';
import type {SessionCredentials} from '../../services/api/revokeSession';
import type {SecureStorage} from '../../services/device/types';
import type {AppThunk} from '../types';

const REVOCATIONS_KEY = 'gigbag.revocations';

async function readRevocations(storage: SecureStorage): Promise<SessionCredentials[]> {
  return JSON.parse((await storage.getSecret(REVOCATIONS_KEY)) ?? '[]');
}

function writeRevocations(storage: SecureStorage, sessions: SessionCredentials[]): Promise<void> {
  return sessions.length > 0
    ? storage.setSecret(REVOCATIONS_KEY, JSON.stringify(sessions))
    : storage.removeSecret(REVOCATIONS_KEY);
}

/** Sends the queued revocations. Those that fail stay queued, also across restarts. */
export const sendRevocations =
  (): AppThunk<Promise<void>> =>
  (_dispatch, getState, {device: {secureStorage}, tasks}) =>
    tasks.run('revocations', async () => {
      // An unreadable keychain postpones the revocations to the next run.
      const sessions = await readRevocations(secureStorage).catch(() => []);
      let hasFailure = false;
      for (const session of sessions) {
        if (await revokeSession(session)) {
          const queued = await readRevocations(secureStorage);
          await writeRevocations(
            secureStorage,
            queued.filter(({token}) => token !== session.token),
          );
        } else {
          hasFailure = true;
        }
      }
      const {hasNetwork, isInForeground} = getState().connection;
      return hasFailure && hasNetwork && isInForeground ? 'retry' : undefined;
    });

/** Resolves when the revocation is stored, without waiting for the network. */
export const queueRevocation =
  (token: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, {device: {secureStorage}}) => {
    const session = {serverUrl: getState().session.serverUrl, token};
    await writeRevocations(secureStorage, [...(await readRevocations(secureStorage)), session]);
    dispatch(sendRevocations());
  };
