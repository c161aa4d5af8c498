const LINK_PATTERN = /^[^?#]*\/sign-in\/?(?:\?([^#]*))?(?:#.*)?$/;

export interface SignInLink {
  token: string | null;
  server: string | null;
}

/** Returns the parameters of an email link such as gigbag://sign-in?token=...&server=..., or null for any other URL. */
export function parseSignInLink(url: string): SignInLink | null {
  const match = LINK_PATTERN.exec(url);
  if (!match) {
    return null;
  }
  try {
    const parameters = new URLSearchParams(match[1] ?? '');
    return {token: parameters.get('token'), server: parameters.get('server')};
  } catch {
    // React Native's URLSearchParams throws on a malformed percent escape.
    return {token: null, server: null};
  }
}
