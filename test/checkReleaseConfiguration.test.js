const {spawnSync} = require('node:child_process');
const {mkdtempSync, rmSync, writeFileSync} = require('node:fs');
const {tmpdir} = require('node:os');
const {join} = require('node:path');

const runCheck = envText => {
  const directory = mkdtempSync(join(tmpdir(), 'dosefolio-'));
  const envPath = join(directory, '.env');
  if (envText !== null) {
    writeFileSync(envPath, envText);
  }
  const {status, stderr} = spawnSync(
    process.execPath,
    ['scripts/checkReleaseConfiguration.mjs'],
    {
      env: {ENVFILE: envPath},
      encoding: 'utf8',
    },
  );
  rmSync(directory, {recursive: true});
  return {status, stderr};
};

test.each([
  'API_URL=https://example.com\nSENTRY_DSN=\n',
  '# Production\nexport API_URL = "https://example.com/api/"',
])('accepts %j', envText => {
  expect(runCheck(envText)).toEqual({status: 0, stderr: ''});
});

test.each([
  [null, 'API_URL="" is not an HTTPS URL'],
  ['API_URL=\nSENTRY_DSN=', 'API_URL="" is not an HTTPS URL'],
  ['API_URL=http://example.com', 'API_URL="http://example.com" is not'],
  ['API_URL=https://example.com # production', 'is not an HTTPS URL'],
  ['API_URL=https://example.com\nSENTRY_DSN=key', 'SENTRY_DSN="key" is not'],
  [
    'API_URL=https://example.com\nANDROID_KEY_PASSWORD=secret',
    'ANDROID_KEY_PASSWORD is not an app setting',
  ],
])('rejects %j', (envText, expectedMessage) => {
  expect(runCheck(envText)).toEqual({
    status: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});
