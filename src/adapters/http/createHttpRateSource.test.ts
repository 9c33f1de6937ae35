import { FakeClock } from '../../../dev/fakes/FakeClock';
import { createHttpRateSource } from './createHttpRateSource';
import { startHttpsServer } from './testing/startHttpsServer';

const TABLE = JSON.stringify({ base: 'EUR', rates: { USD: 1.1 } });
const EXPECTED_TABLE = { base: 'EUR', rates: { USD: '1.1' }, fetchedAt: 5000 };

let server, clock, source, handleRequest;

beforeEach(async () => {
  server = await startHttpsServer((request, response) => handleRequest(response, request));
  clock = new FakeClock({ timeMs: 5000 });
  const defaultUrlTemplate = `${server.origin}/default/{base}`;
  source = createHttpRateSource({ fetch: server.fetch, clock, defaultUrlTemplate });
  handleRequest = (response) => response.end(TABLE);
});

afterEach(() => server.stopServer());

function listRequestedUrls() {
  return server.fetch.mock.calls.map(([url]) => url);
}

async function expectErrorCode(code: string, urlTemplate = null) {
  await expect(source.fetchRates('EUR', urlTemplate)).rejects.toMatchObject({ code });
}

test.each([
  ['an object', TABLE],
  ['an array', JSON.stringify([{ base: 'EUR', quote: 'USD', rate: '1.10' }])],
  ['a byte order mark', `\ufeff${TABLE}`],
  ['exactly 1 MB', TABLE.padEnd(1024 * 1024)],
])('reads a body with %s', async (_, body) => {
  handleRequest = (response) => response.end(body);
  expect(await source.fetchRates('EUR', null)).toEqual(EXPECTED_TABLE);
});

test('substitutes the base into the default template', async () => {
  await source.fetchRates('EUR', null);
  expect(listRequestedUrls()).toEqual([`${server.origin}/default/EUR`]);
});

test('prefers the given template, ignoring surrounding spaces', async () => {
  await source.fetchRates('EUR', ` ${server.origin}/custom?from={base}\n`);
  expect(listRequestedUrls()).toEqual([`${server.origin}/custom?from=EUR`]);
});

test('is configured only when there is a template', () => {
  const withoutDefault = createHttpRateSource({
    fetch: server.fetch,
    clock,
    defaultUrlTemplate: null,
  });
  expect([null, ' ', server.origin].map(withoutDefault.isConfigured)).toEqual([false, false, true]);
});

test('turns off cookies and automatic redirects', async () => {
  await source.fetchRates('EUR', null);
  expect(server.fetch.mock.lastCall[1]).toMatchObject({ credentials: 'omit', redirect: 'manual' });
});

test('keeps the request out of the HTTP cache', async () => {
  await source.fetchRates('EUR', null);
  expect(server.fetch.mock.lastCall[1].headers).toMatchObject({ 'Cache-Control': 'no-store' });
});

test('refuses a plain HTTP template without a request', async () => {
  await expectErrorCode('rateUrlInvalid', server.origin.replace('https', 'http'));
  expect(listRequestedUrls()).toEqual([]);
});

test('refuses a malformed template', () => expectErrorCode('rateUrlInvalid', 'rates'));

test('follows a redirect that stays on HTTPS', async () => {
  handleRequest = (response, { url }) =>
    url === '/moved' ? response.end(TABLE) : response.writeHead(301, { Location: '/moved' }).end();
  expect(await source.fetchRates('EUR', null)).toEqual(EXPECTED_TABLE);
});

test('does not follow a redirect to plain HTTP', async () => {
  const Location = server.origin.replace('https', 'http');
  handleRequest = (response) => response.writeHead(302, { Location }).end();
  await expectErrorCode('rateUrlInvalid');
  expect(listRequestedUrls()).toHaveLength(1);
});

test('stops a redirect loop', async () => {
  handleRequest = (response) => response.writeHead(307, { Location: '/loop' }).end();
  await expectErrorCode('rateRequestRefused');
  expect(listRequestedUrls()).toHaveLength(4);
});

test.each([403, 429, 500])('rejects status %i even with a valid table', async (status) => {
  handleRequest = (response) => response.writeHead(status).end(TABLE);
  await expectErrorCode('rateRequestRefused');
});

test('rejects when the server drops the connection', async () => {
  handleRequest = (response) => response.destroy();
  await expectErrorCode('rateSourceUnreachable');
});

test('rejects an HTML page', async () => {
  handleRequest = (response) => response.end('<html>Sign in to this Wi-Fi network</html>');
  await expectErrorCode('rateResponseInvalid');
});

test('rejects an oversized body before it ends', async () => {
  handleRequest = (response) => response.write(' '.repeat(1024 * 1024 + 1));
  await expectErrorCode('rateResponseTooLarge');
});

test('times out when no headers arrive in 10 s', async () => {
  handleRequest = () => clock.advanceTime(10_000);
  await expectErrorCode('rateRequestTimedOut');
});

test('counts the time before and after the headers against one timeout', async () => {
  handleRequest = async (response) => {
    clock.advanceTime(6000);
    response.write('{');
    await server.fetch.mock.results[0].value;
    clock.advanceTime(4000);
  };
  await expectErrorCode('rateRequestTimedOut');
});

test('times out on a body that never ends and ignores the abort signal', async () => {
  const body = new ReadableStream({ pull: () => clock.advanceTime(10_000) }, { highWaterMark: 0 });
  server.fetch.mockResolvedValue({ status: 200, body });
  await expectErrorCode('rateRequestTimedOut');
});
