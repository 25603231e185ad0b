import type {Locator} from '@playwright/test';

/** Taps `control`, and taps the same point again as soon as `result` of the first tap is shown. */
export const performDoubleTap = async (
  control: Locator,
  result: Locator,
): Promise<void> => {
  await control.hover();
  const {mouse} = control.page();
  await mouse.down();
  await mouse.up();
  await result.waitFor();
  await mouse.down();
  await mouse.up();
};
