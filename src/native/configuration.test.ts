const loadApiUrl = (platform: string, settings: object) => {
  jest.resetModules();
  jest.doMock('react-native', () => ({Platform: {OS: platform}}));
  jest.doMock('react-native-config', () => settings);
  return require('./configuration').API_URL;
};

test.each([
  ['ios', 'http://localhost:8000'],
  ['android', 'http://10.0.2.2:8000'],
])('defaults to the development server on %s', (platform, expected) => {
  expect(loadApiUrl(platform, {API_URL: ''})).toBe(expected);
});

test('removes a trailing slash from API_URL', () => {
  expect(loadApiUrl('ios', {API_URL: 'https://example.com/api/'})).toBe(
    'https://example.com/api',
  );
});
