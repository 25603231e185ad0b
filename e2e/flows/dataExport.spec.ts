import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {addMedicine} from '../addMedicine';
import {expect, test} from '../fixtures';
import {signUp} from '../signIn';

test('the exported archive holds a medicine that was unsent when the export began', async ({
  phone,
}, testInfo) => {
  await signUp(phone);
  await phone.page.route('**/changes', route => route.abort());
  await phone.pressControl('Add a medicine');
  await addMedicine(phone, {
    name: 'Metformin',
    strength: '500 mg',
    stockQty: 10,
  });
  await phone.openRoute('Settings');
  await phone.pressControl('Export my data');

  const downloadEvent = phone.page.waitForEvent('download');
  await phone.page.unroute('**/changes');
  await phone.pressControl('Export');
  const download = await downloadEvent;

  const outputDirectory = testInfo.outputPath('archive');
  execFileSync('python3', [
    '-m',
    'zipfile',
    '--extract',
    await download.path(),
    outputDirectory,
  ]);
  expect(download.suggestedFilename()).toBe(
    'Dosefolio Margaret 2027-02-01.zip',
  );
  expect(readFileSync(`${outputDirectory}/medicines.csv`, 'utf8')).toContain(
    'Metformin',
  );
});
