import {parseServerUrl} from './serverUrl';

describe('parseServerUrl', () => {
  it.each([
    ['band.example.com', 'https://band.example.com'],
    [' HTTPS://Band.Example.com/ ', 'https://band.example.com'],
    ['https://band.example.com:443', 'https://band.example.com'],
    ['band.example.com:8443/Gigbag/', 'https://band.example.com:8443/Gigbag'],
    ['[2001:db8::1]:8443', 'https://[2001:db8::1]:8443'],
  ])('returns the canonical form of %j', (text, expectedUrl) => {
    expect(parseServerUrl(text, false)).toEqual({serverUrl: expectedUrl});
  });

  it.each([
    '',
    'my band',
    'ftp://band.example.com',
    'https://band.example.com@other.example.com',
    'https://band.example.com?token=1',
  ])('returns errorCode invalid for %j', text => {
    expect(parseServerUrl(text, true)).toEqual({errorCode: 'invalid'});
  });

  it.each([
    [false, {errorCode: 'insecure'}],
    [true, {serverUrl: 'http://localhost:8080'}],
  ])('accepts http only when allowsInsecureHttp is true (%s)', (allowsInsecureHttp, expected) => {
    expect(parseServerUrl('http://localhost:8080', allowsInsecureHttp)).toEqual(expected);
  });
});
