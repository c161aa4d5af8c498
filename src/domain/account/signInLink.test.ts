import {parseSignInLink} from './signInLink';

describe('parseSignInLink', () => {
  it('returns the decoded token and server', () => {
    expect(
      parseSignInLink('gigbag://sign-in?server=https%3A%2F%2Fband.example.com&token=ABC'),
    ).toEqual({
      token: 'ABC',
      server: 'https://band.example.com',
    });
  });

  it('returns a null token for a truncated link', () => {
    expect(parseSignInLink('gigbag://sign-in')).toEqual({token: null, server: null});
  });

  it('returns null for another path', () => {
    expect(parseSignInLink('gigbag://join?next=/sign-in')).toBeNull();
  });
});
