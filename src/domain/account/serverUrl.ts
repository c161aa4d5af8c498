// React Native's URL class accepts any string, so it cannot validate an address.
const SERVER_URL_PATTERN =
  /^(?:(https?):\/\/)?([a-z\d.-]+|\[[a-f\d:]+\])(?::(\d{1,5}))?((?:\/[\w.~-]+)*)\/*$/i;
const DEFAULT_PORTS: Record<string, string> = {http: '80', https: '443'};

export type ServerUrlResult = {serverUrl: string} | {errorCode: 'invalid' | 'insecure'};

/** Returns the canonical form of an address, so that two spellings of one server compare equal. */
export function parseServerUrl(text: string, allowsInsecureHttp: boolean): ServerUrlResult {
  const match = SERVER_URL_PATTERN.exec(text.trim());
  if (!match) {
    return {errorCode: 'invalid'};
  }
  const [, typedScheme = 'https', host, port, path] = match;
  const scheme = typedScheme.toLowerCase();
  if (scheme === 'http' && !allowsInsecureHttp) {
    return {errorCode: 'insecure'};
  }
  const portSuffix = port && port !== DEFAULT_PORTS[scheme] ? `:${port}` : '';
  return {serverUrl: `${scheme}://${host.toLowerCase()}${portSuffix}${path}`};
}

/** Returns serverUrl as it is shown to users: an https address loses its scheme. */
export function formatServerUrl(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, '');
}
