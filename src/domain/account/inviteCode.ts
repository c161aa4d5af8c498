const CODE_LENGTH = 8;
const FORMATTED_CODE_PATTERN = /[A-Z\d]{4} [A-Z\d]{4}/g;

/** Returns code in two groups of four. */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}

export function removeSeparators(text: string): string {
  return text.replace(/[^a-z\d]/gi, '');
}

export function isInviteCode(text: string): boolean {
  return removeSeparators(text).length === CODE_LENGTH;
}

/** Returns the formatted code in invitation. It is the last match, since the band's name can also match. */
export function findInviteCode(invitation: string): string | undefined {
  return invitation.match(FORMATTED_CODE_PATTERN)?.pop();
}
