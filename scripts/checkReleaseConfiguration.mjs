// @ts-check
// Gradle and Xcode run this before a release build. It checks the file that react-native-config
// compiles into the app: ENVFILE, or .env by default.
import {existsSync, readFileSync} from 'node:fs';
import {resolve} from 'node:path';

const SETTING_NAMES = ['API_URL', 'SENTRY_DSN'];
// Unlike util.parseEnv, react-native-config keeps a trailing comment as part of the value.
const ASSIGNMENT_PATTERN = /^ *(?:export +)?([\w.-]+) *= *(["']?)(.*?)\2$/gm;

/** @param {string} value */
const isHttpsUrl = (value = '') =>
  /^https:\/\/[^\s?#]+$/.test(value) && URL.canParse(value);

const envPath = resolve(
  import.meta.dirname,
  '..',
  process.env.ENVFILE || '.env',
);
const envText = existsSync(envPath) ? readFileSync(envPath, 'utf8') : '';
const settings = Object.fromEntries(
  Array.from(envText.matchAll(ASSIGNMENT_PATTERN), ([, name, , value]) => [
    name,
    value,
  ]),
);

/** @param {string} message */
const reportError = message => {
  // Xcode lists the lines that start with "error:".
  console.error(`error: ${envPath}: ${message}`);
  process.exitCode = 1;
};

if (!isHttpsUrl(settings.API_URL)) {
  reportError(`API_URL="${settings.API_URL ?? ''}" is not an HTTPS URL`);
}
if (settings.SENTRY_DSN && !isHttpsUrl(settings.SENTRY_DSN)) {
  reportError(`SENTRY_DSN="${settings.SENTRY_DSN}" is not an HTTPS URL`);
}
for (const name of Object.keys(settings)) {
  if (!SETTING_NAMES.includes(name)) {
    reportError(
      `${name} is not an app setting, and would be readable in the app`,
    );
  }
}
