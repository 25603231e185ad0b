import {noop} from 'es-toolkit';
import BackgroundFetch from 'react-native-background-fetch';

const MINIMUM_INTERVAL_MINUTES = 360;

/** The system decides when `runTask` runs, and on iOS whether it runs at all. */
export const registerBackgroundFetch = (runTask: () => Promise<void>): void => {
  const finishTask = (taskId: string) => BackgroundFetch.finish(taskId);
  const handleFetch = (taskId: string) =>
    runTask().finally(() => finishTask(taskId));

  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? finishTask(taskId) : handleFetch(taskId),
  );
  BackgroundFetch.configure(
    {
      minimumFetchInterval: MINIMUM_INTERVAL_MINUTES,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    },
    handleFetch,
    finishTask,
  )
    // iOS rejects while Background App Refresh is off, which `getPermissions` reports.
    .catch(noop);
};
