import type {Phone} from './Phone';

/** Presses "Attach a file" and selects the files, which are keyed by name. */
export const attachFiles = async (
  phone: Phone,
  bytesByName: Record<string, Uint8Array>,
): Promise<void> => {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressControl(/^Attach a file/);
  await (
    await fileChooser
  ).setFiles(
    Object.entries(bytesByName).map(([name, bytes]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(bytes),
    })),
  );
};
