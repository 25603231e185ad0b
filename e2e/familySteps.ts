import type {Phone} from './Phone';

/** Goes from Home to the new member's detail screen. */
export const addParent = async (phone: Phone): Promise<void> => {
  await phone.pressControl('Family');
  await phone.pressControl('Add a person');
  await phone.enterText('Name', 'Mum');
  await phone.pressControl('Parent', 'radio');
  await phone.pressControl('Save');
  await phone.pressControl('Mum, Parent');
};

/** Starts on a member's detail screen. */
export const createFamilyCode = async (phone: Phone): Promise<string> => {
  await phone.pressControl(/^Share with another phone/);
  await phone.pressControl('Make a family code');
  return phone.getText(/^[A-Z]{4}-[A-Z]{4}$/).innerText();
};

type ClaimChoice = 'Mine' | 'Someone else';

/** Starts on Family or on the name screen, and ends on Home. */
export const enterFamilyCode = async (
  phone: Phone,
  code: string,
  choice: ClaimChoice,
): Promise<void> => {
  await phone.pressControl('I have a family code');
  await phone.enterText('Family code', code);
  await phone.pressControl(new RegExp(`^${choice}`), 'radio');
  await phone.pressControl('Ask to join');
};

/** Starts and ends on Home. */
export const claimFamilyCode = async (
  phone: Phone,
  code: string,
  choice: ClaimChoice,
): Promise<void> => {
  await phone.pressControl('Family');
  await enterFamilyCode(phone, code, choice);
};
