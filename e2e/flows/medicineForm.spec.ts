import {MEMBER_ID} from '../../test/factories/accounts';
import {expect, test} from '../fixtures';

test('a double tap on Next does not skip the review', async ({phone}) => {
  await phone.launchSeeded();
  await phone.openRoute('MedicineForm', {memberId: MEMBER_ID});
  await phone.enterText('Medicine name', 'Metformin');
  await phone.pressControl('Next');
  await phone.pressControl('Once a day', 'radio');
  await phone.pressControl('Next');
  await phone.pressControl('1', 'radio');
  await phone.getControl('Next').click({trial: true});
  // The guard lasts as long as its animation, so pausing that makes the test independent of timing.
  await phone.page.addStyleTag({
    content: '* {animation-play-state: paused !important}',
  });

  await phone.pressControl('Next');
  await phone.getControl('Save').click({force: true});

  await phone.pressControl('Change: Stock');
  await expect(phone.getText('How much is at home?')).toBeVisible();
});
