import {createDemoHousehold} from '../../dev/demo/createDemoHousehold';
import {test} from '../fixtures';
import {createUniqueEmail, enterSentCode, signIn} from '../signIn';

test('sign-in', async ({phone}) => {
  const email = createUniqueEmail();
  await phone.launch();
  await phone.getControl('Use my phone number').waitFor();
  await phone.captureScreen('sign-in-welcome');

  await phone.pressControl('Use my phone number');
  await phone.captureScreen('sign-in-disclaimer');

  await phone.pressControl('I understand');
  await phone.enterText('Mobile number', '12');
  await phone.pressControl('Send my code');
  await phone.getText(/Check the number/).waitFor();
  await phone.captureScreen('sign-in-contact-invalid');

  await phone.pressControl('Back');
  await phone.pressControl('Use my e-mail');
  await phone.enterText('E-mail address', email);
  await phone.pressControl('Send my code');
  await phone.enterText('6-digit code', '481');
  await phone.captureScreen('sign-in-code');

  await phone.enterText('6-digit code', '000000');
  await phone.getText(/That code is not right/).waitFor();
  await phone.captureScreen('sign-in-code-wrong');

  await enterSentCode(phone, email);
  await phone.getControl('Continue').waitFor();
  await phone.captureScreen('sign-in-name');
});

test('restore', async ({phone}) => {
  // The handler never answers, so the restore stays in progress.
  await phone.page.route('**/members', () => {});
  await signIn(phone, createUniqueEmail());
  await phone.getText('Getting your account ready').waitFor();
  await phone.captureScreen('restore-progress');

  await phone.setOnline(false);
  await phone.getText('We could not finish yet').waitFor();
  await phone.captureScreen('restore-offline');
});

test('expired session', async ({phone}) => {
  await phone.launchSeeded();
  // The server refuses the seeded tokens.
  await phone.setOnline(true);
  await phone.getControl('Not now').waitFor();
  await phone.captureScreen('sign-in-again');
});

test('settings', async ({phone}) => {
  await phone.launchSeeded({members: createDemoHousehold()});
  await phone.pressControl('Settings');
  await phone.captureScreen('settings');

  await phone.pressControl(/^Text size/);
  await phone.captureScreen('settings-text-size');

  await phone.openRoute('Disclaimer');
  await phone.captureScreen('settings-disclaimer');

  await phone.openRoute('AddContact', {channel: 'email'});
  await phone.captureScreen('settings-contact');

  await phone.openRoute('AddContactCode', {
    channel: 'email',
    destination: 'margaret.featherstonehaugh@example.com',
  });
  await phone.captureScreen('settings-contact-code');

  await phone.openRoute('DeleteAccount');
  await phone.pressControl('Send the code');
  await phone.getText(/There is no connection/).waitFor();
  await phone.captureScreen('settings-delete-account-offline');

  await phone.openRoute('DeleteAccountCode', {
    channel: 'email',
    destination: 'margaret@example.com',
  });
  await phone.captureScreen('settings-delete-account-code');

  await phone.openRoute('SignOut');
  await phone.captureScreen('settings-sign-out');

  await phone.pressControl('Sign out');
  await phone.getControl('Stay signed in').waitFor();
  await phone.captureScreen('settings-sign-out-unsent');
});
