import type {ErrorEvent, Exception, StackFrame} from '@sentry/react-native';
import {pick} from 'es-toolkit';

const BUNDLE_FILENAMES = [
  'app:///index.android.bundle',
  'app:///main.jsbundle',
];

// A stack starts with the error's message, whose later lines can be parsed as frames.
const isCodeFrame = ({platform, filename = ''}: StackFrame): boolean =>
  platform === 'java' ||
  platform === 'cocoa' ||
  BUNDLE_FILENAMES.includes(filename);

const redactException = ({
  type,
  mechanism,
  stacktrace,
}: Exception): Exception => ({
  type,
  mechanism: mechanism && pick(mechanism, ['type', 'handled']),
  stacktrace: {frames: stacktrace?.frames?.filter(isCodeFrame)},
});

/**
 * Keeps the error's class, its stack, the release and the phone's model. Messages are omitted
 * because validation and file errors quote their input.
 */
export const redactEvent = (event: ErrorEvent): ErrorEvent => ({
  ...pick(event, [
    'type',
    'event_id',
    'timestamp',
    'level',
    'platform',
    'environment',
    'release',
    'dist',
    'sdk',
    'debug_meta',
  ]),
  contexts: {
    os: pick(event.contexts?.os ?? {}, ['name', 'version']),
    device: pick(event.contexts?.device ?? {}, ['manufacturer', 'model']),
  },
  exception: {values: event.exception?.values?.map(redactException)},
});
