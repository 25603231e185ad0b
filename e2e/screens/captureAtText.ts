import type {Phone} from '../Phone';

/** Scrolls the first match of `text` into view, then captures the screen as `name`. */
export const captureAtText = async (
  phone: Phone,
  text: string | RegExp,
  name: string,
): Promise<void> => {
  await phone.getText(text).first().scrollIntoViewIfNeeded();
  await phone.captureScreen(name);
};
