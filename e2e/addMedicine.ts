import type {Phone} from './Phone';

type NewMedicine = {name: string; strength: string; stockQty: number};

/** Fills in and saves the open medicine form: 1 tablet at 08:00 every day. */
export const addMedicine = async (
  phone: Phone,
  {name, strength, stockQty}: NewMedicine,
): Promise<void> => {
  await phone.enterText('Medicine name', name);
  await phone.enterText('Strength (optional)', strength);
  await phone.pressControl('Next');
  await phone.pressControl('Once a day', 'radio');
  await phone.pressControl('Next');
  await phone.pressControl('1', 'radio');
  await phone.pressControl('Next');
  await phone.pressControl('Change: Stock');
  await phone.enterText('Tablets in stock', String(stockQty));
  await phone.pressControl('Done');
  await phone.pressControl(/^Save/);
  await phone.getText(`${name} ${strength} is saved`).waitFor();
};
