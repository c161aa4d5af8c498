export interface MockResponse {
  status?: number;
  body: unknown;
}

/** Receives "METHOD /path?query" and the JSON body. Throwing is a network error. */
export type MockHandler = (route: string, body: unknown) => MockResponse | Promise<MockResponse>;

export function buildRefusal(status: number, code: string): MockResponse {
  return {status, body: {code, message: code}};
}

/** Answers the app's requests with handler until the test ends. */
export function mockFetch(handler: MockHandler): void {
  jest.spyOn(globalThis, 'fetch').mockImplementation(async input => {
    const request = input as Request;
    const {pathname, search} = new URL(request.url);
    const text = await request.text();
    const {status = 200, body} = await handler(
      `${request.method} ${pathname}${search}`,
      text && JSON.parse(text),
    );
    return Response.json(body, {status});
  });
}

afterEach(() => jest.restoreAllMocks());
