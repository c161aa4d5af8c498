import {findInviteCode, isInviteCode} from './inviteCode';

describe('isInviteCode', () => {
  it.each(['K7MQ4XTR', 'K7MQ 4XTR', ' K7MQ-4XTR '])('returns true for "%s"', text => {
    expect(isInviteCode(text)).toBe(true);
  });

  it.each(['', 'K7MQ 4XT', 'K7MQ 4XTRA'])('returns false for "%s"', text => {
    expect(isInviteCode(text)).toBe(false);
  });
});

describe('findInviteCode', () => {
  it('skips a band name that looks like a code', () => {
    expect(findInviteCode('Join ABBA GOLD and enter K7MQ 4XTR\nServer: example.com')).toBe(
      'K7MQ 4XTR',
    );
  });

  it('returns undefined for text without a code', () => {
    expect(findInviteCode('See you at soundcheck')).toBeUndefined();
  });
});
