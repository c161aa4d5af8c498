import {REQUEST_TIMEOUT_MS} from './baseApi';

export interface SessionCredentials {
  serverUrl: string;
  token: string;
}

/**
 * Resolves with whether the session is now revoked. The generated endpoints always send the
 * store's session, so they cannot revoke one that has ended on this device.
 */
export async function revokeSession({serverUrl, token}: SessionCredentials): Promise<boolean> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const {status} = await fetch(`${serverUrl}/auth/logout`, {
      method: 'POST',
      headers: {Authorization: `Bearer ${token}`},
      signal: controller.signal,
    });
    return status === 204 || status === 401;
  } catch {
    return false;
  } finally {
    clearTimeout(timer);
  }
}
