import type {Phone} from '../Phone';

export const chooseAndContinue = async (phone: Phone, optionName: string) => {
  await phone.pressControl(optionName, 'radio');
  await phone.pressControl('Next');
};

export const captureWhenShown = async (
  phone: Phone,
  text: string,
  name: string,
) => {
  await phone.getText(text).first().waitFor();
  await phone.captureScreen(`medicine-form-${name}`);
};
