import { readConfig } from './config';

const MODEL = { MODEL_BASE_URL: 'https://models.example/v1', MODEL_NAME: 'small' };

test('with no settings there is no model, only a local proxy is trusted, and the limits are on', () => {
  expect(readConfig({})).toEqual({
    host: '0.0.0.0',
    port: 8787,
    model: null,
    trustedProxies: ['loopback'],
    ocrRequestsPerMinute: 1200,
    modelRequestsPerMinute: 120,
    modelCallsPerDay: 5000,
  });
});

test('an empty setting counts as absent', () => {
  expect(readConfig({ PORT: '', MODEL_BASE_URL: ' ', MODEL_CALLS_PER_DAY: '' })).toEqual(readConfig({}));
});

test.each([
  ['true', 1],
  ['false', 0],
  ['2', 2],
  ['loopback, 10.0.0.0/8', ['loopback', '10.0.0.0/8']],
])('TRUST_PROXY=%s trusts %j', (setting, trustedProxies) => {
  expect(readConfig({ TRUST_PROXY: setting }).trustedProxies).toEqual(trustedProxies);
});

test.each([
  ['PORT must be a port number', { PORT: '70000' }],
  ['MODEL_CALLS_PER_DAY must be a whole number above 0', { MODEL_CALLS_PER_DAY: '0' }],
  ['MODEL_BASE_URL must be an http or https address', { ...MODEL, MODEL_BASE_URL: 'models.example:80' }],
  ['MODEL_NAME is needed', { ...MODEL, MODEL_NAME: '' }],
  ['MODEL_BASE_URL is needed', { MODEL_API_KEY: 'sk-secret' }],
  ['TRUST_PROXY must be the number of proxies', { TRUST_PROXY: 'nginx' }],
])('a wrong setting is named: %s', (message, environment) => {
  expect(() => readConfig(environment)).toThrow(message);
});

test('a wrong key is not quoted', () => {
  expect(() => readConfig({ ...MODEL, MODEL_API_KEY: 'sk-secret “pasted”' })).toThrow(
    /^MODEL_API_KEY must hold no spaces or special characters\.$/,
  );
});
