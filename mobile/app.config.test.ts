import buildConfig from './app.config';

afterEach(() => jest.restoreAllMocks());

function buildFor(platform: string) {
  jest.replaceProperty(process, 'env', {
    FOURSCORE_API_URL: 'https://api.test',
    EAS_BUILD_PLATFORM: platform,
  });
  return buildConfig({ config: {} });
}

it('refuses an Android build without GOOGLE_SERVICES_JSON', () => {
  expect(() => buildFor('android')).toThrow('GOOGLE_SERVICES_JSON');
});

it('allows an iOS build without GOOGLE_SERVICES_JSON', () => {
  expect(buildFor('ios').extra.apiUrl).toBe('https://api.test');
});
