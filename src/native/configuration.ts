import {Platform} from 'react-native';
import Config from 'react-native-config';

// The Android emulator reaches its host's loopback interface at 10.0.2.2.
const DEVELOPMENT_API_URL =
  Platform.OS === 'android' ? 'http://10.0.2.2:8000' : 'http://localhost:8000';

/** scripts/checkReleaseConfiguration.mjs fails a release build unless this is set to an HTTPS URL. */
export const API_URL = (
  Config.API_URL || (__DEV__ ? DEVELOPMENT_API_URL : '')
).replace(/\/+$/, '');

export const {SENTRY_DSN} = Config;
