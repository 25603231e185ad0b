import {MEMBER_ID} from '../../test/factories/accounts';
import {expect, test} from '../fixtures';

test('a double tap on Next does not skip the review', async ({phone}) => {
  await phone.page.clock.install({time: '2027-02-01T08:02Z'});
  await phone.launchSeeded();
  await phone.openRoute('MedicineForm', {memberId: MEMBER_ID});
  await phone.enterText('Medicine name', 'Metformin');
  await phone.pressControl('Next');
  await phone.pressControl('Once a day', 'radio');
  await phone.pressControl('Next');
  await phone.pressControl('1', 'radio');
  await phone.getControl('Next').click({trial: true});
  // The guard ends on a timer, so pausing the clock makes the test independent of timing.
  await phone.page.clock.pauseAt('2027-02-01T08:10Z');

  await phone.getControl('Next').click();
  await phone.getControl('Save').click({force: true});
  await phone.page.clock.resume();

  await phone.pressControl('Change: Stock');
  await expect(phone.getText('How much is at home?')).toBeVisible();
});
