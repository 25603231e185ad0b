import {createDemoHousehold} from '../../dev/demo/createDemoHousehold';
import {createTenPrescriptionMutations} from '../../test/factories/tenPrescriptions';
import {test} from '../fixtures';
import type {Phone} from '../Phone';

const saveSharedPdf = async (
  phone: Phone,
  buttonName: string,
  fileName: string,
) => {
  const download = phone.page.waitForEvent('download');
  await phone.pressControl(buttonName);
  await (await download).saveAs(`out/screenshots/${fileName}.pdf`);
};

test('a summary with readings and documents', async ({phone}) => {
  await phone.launchSeeded({members: createDemoHousehold()});
  await phone.pressControl(/^Show a doctor/);
  await phone.captureScreen('summary-filled');
  await saveSharedPdf(phone, 'Share or print', 'summary-filled');
});

test('ten medicines and a long name', async ({phone}) => {
  await phone.launchSeeded({
    now: '2027-02-09T09:00Z',
    members: [
      {
        member: {
          name: 'Zoë Małgorzata Müller-Dvořáková de Núñez',
          birthYear: 1941,
          allergies: 'Sulfonamides (rash)\nLatex',
        },
        mutations: createTenPrescriptionMutations(),
      },
    ],
  });
  await phone.pressControl(/^Show a doctor/);
  await phone.captureScreen('summary-ten-medicines');
  await phone.getText('Course finished').scrollIntoViewIfNeeded();
  await phone.captureScreen('summary-ended-medicine');
  await phone.setTime('2027-02-02T09:00Z');
  await saveSharedPdf(phone, 'Share or print', 'summary-ten-medicines');
});

test('nothing entered but a Vietnamese name', async ({phone}) => {
  await phone.launchSeeded({members: [{member: {name: 'Nguyễn Thị Hoa'}}]});
  await phone.pressControl(/^Show a doctor/);
  await phone.captureScreen('summary-empty');
  await saveSharedPdf(phone, 'Share or print', 'summary-empty');
});

test('a name that the fonts lack', async ({phone}) => {
  await phone.launchSeeded({members: [{member: {name: 'Miriam מרים'}}]});
  await phone.pressControl(/^Show a doctor/);
  await phone.pressControl('Share or print');
  await phone.getControl('Share as text').waitFor();
  await phone.captureScreen('summary-unprintable');
  await saveSharedPdf(phone, 'Share PDF anyway', 'summary-unprintable');
});
