import {
  createDemoHousehold,
  PARENT_MEMBER_ID,
} from '../../dev/demo/createDemoHousehold';
import {LAB_REPORT_ID, PRESCRIPTION_ID} from '../../dev/demo/demoRecords';
import {MEMBER_ID, PEER_USER_ID} from '../../test/factories/accounts';
import {createBytes, PDF_BYTES} from '../../test/factories/fileContents';
import {LINKED_MEMBER} from '../../test/factories/medicineChanges';
import {createRecordMutations} from '../../test/factories/records';
import {attachFiles} from '../attachFiles';
import {test} from '../fixtures';
import {attachSamplePages, takePhotos} from '../recordSetup';

test('no records', async ({phone}) => {
  await phone.launchSeeded();
  await phone.pressControl('Records', 'tab');
  await phone.captureScreen('records-empty');
});

test.describe('a household', () => {
  test.beforeEach(async ({phone}) => {
    await phone.launchSeeded({members: createDemoHousehold()});
    await attachSamplePages(phone);
  });

  test('record list', async ({phone}) => {
    await phone.pressControl('Records', 'tab');
    await phone.getControl(/^New glasses/).waitFor();
    await phone.captureScreen('records-list');
    await phone.pressControl('Labs', 'radio');
    await phone.captureScreen('records-filtered');
    await phone.enterText('Search title or doctor', 'dentist');
    await phone.captureScreen('records-no-results');
  });

  test('prescription', async ({phone}) => {
    await phone.openRoute('RecordDetail', {
      memberId: MEMBER_ID,
      recordId: PRESCRIPTION_ID,
    });
    await phone.captureScreen('records-detail');
    await phone.pressControl('Delete record');
    await phone.captureScreen('records-delete');
  });

  test('lab readings', async ({phone}) => {
    await phone.openRoute('RecordDetail', {
      memberId: MEMBER_ID,
      recordId: LAB_REPORT_ID,
    });
    await phone.captureScreen('records-lab-report');
    await phone.pressControl('Add a reading');
    await phone.captureScreen('records-reading-new');
    await phone.pressControl('Back');
    await phone.pressControl(/^HbA1c/);
    await phone.enterText('Result', '1,025');
    await phone.pressControl('Save for me');
    await phone.captureScreen('records-reading-error');
  });
});

test('record form', async ({phone}) => {
  await phone.launchSeeded();
  await phone.openRoute('RecordForm', {memberId: MEMBER_ID});
  await phone.captureScreen('records-form');
  await phone.pressControl('Take a photo');
  await takePhotos(phone, 1);
  await phone.pressControl('Done');
  await attachFiles(phone, {
    'Blood test.pdf': PDF_BYTES,
    'Letter from the hospital.docx': createBytes('PK'),
    'Scan_2027-01-08_0001_final_version_copy.pdf': createBytes(''),
  });
  await phone.getText('2 files were not added').waitFor();
  await phone.captureScreen('records-form-pages');
  await phone.pressControl('Save');
  await phone.getText('Give this record a title.').waitFor();
  await phone.captureScreen('records-form-errors');
});

test('long names on a record that another account owns', async ({phone}) => {
  const mutations = createRecordMutations({
    title:
      'Gastroenterology outpatient follow-up and oesophagogastroduodenoscopy results',
    type: 'discharge',
    doctorName: 'Professor Anantharamakrishnan Venkatasubramanian',
    facility: 'The Royal Wolverhampton University Teaching Hospital',
  });
  const member = {
    ...LINKED_MEMBER,
    id: PARENT_MEMBER_ID,
    name: 'Margaret Alexandra Featherstonehaugh-Lee',
    ownerUserId: PEER_USER_ID,
  };
  await phone.launchSeeded({members: [{}, {member, mutations}]});
  await phone.pressControl(member.name, 'radio');
  await phone.pressControl('Records', 'tab');
  await phone.getControl(/^Gastroenterology/).waitFor();
  await phone.captureScreen('records-list-long');
  await phone.pressControl(/^Gastroenterology/);
  await phone.captureScreen('records-detail-long');
});
