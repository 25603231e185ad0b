import {expect, test} from '../fixtures';
import {enterSentCode, signIn, signUp} from '../signIn';

test('signs in to the same account with a replaced e-mail address', async ({
  phone,
  secondPhone,
}) => {
  const newEmail = `new-${await signUp(phone)}`;
  await phone.pressControl('Settings');
  await phone.pressControl(/^E-mail/);
  await phone.enterText('E-mail address', ` ${newEmail.toUpperCase()} `);
  await phone.pressControl('Send my code');
  await enterSentCode(phone, newEmail);
  await phone.getControl(`E-mail, ${newEmail}`).waitFor();

  await signIn(secondPhone, newEmail);

  await expect(secondPhone.getControl('Home', 'tab')).toBeVisible();
});

test('signs out the other phone', async ({phone, secondPhone}) => {
  await signIn(secondPhone, await signUp(phone));
  await secondPhone.getControl('Home', 'tab').waitFor();

  await phone.pressControl('Settings');
  await phone.pressControl('Sign out my other phones');
  await phone.pressControl('Sign them out');

  await expect(
    secondPhone.getControl('Please sign in again', 'heading'),
  ).toBeVisible();
});

test('signs out without a confirmation when everything is backed up', async ({
  phone,
}) => {
  await signUp(phone);
  await phone.openRoute('SignOut');

  await phone.pressControl('Sign out');

  await expect(phone.getText('Let’s get you signed in')).toBeVisible();
});

test('starts empty after the account is deleted', async ({phone}) => {
  const email = await signUp(phone);
  await phone.pressControl('Settings');
  await phone.pressControl('Delete my account');
  await phone.pressControl('Send the code');
  await enterSentCode(phone, email);
  await phone.getText('Your account has been deleted.').waitFor();

  await signIn(phone, email);

  await expect(phone.getText('What is your name?')).toBeVisible();
});
