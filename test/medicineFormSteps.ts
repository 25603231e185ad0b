import type {RootRoutes} from '../src/shared/navigation/routes';
import type {TestStoreOptions} from './createTestStore';
import {MEMBER_ID} from './factories/accounts';
import {enterText, openRoute, pressControl, renderApp} from './renderApp';

export const renderMedicineForm = async (
  options?: TestStoreOptions,
  params?: Partial<RootRoutes['MedicineForm']>,
) => {
  const app = await renderApp(options);
  await openRoute('MedicineForm', {memberId: MEMBER_ID, ...params});
  return app;
};

export const chooseOption = (name: string | RegExp) =>
  pressControl(name, 'radio');

export const submitMedicineStep = async (name: string, form = 'Tablet') => {
  await enterText('Medicine name', name);
  await chooseOption(form);
  await pressControl('Next');
};

export const submitDailyPreset = async (presetName: string) => {
  await chooseOption(presetName);
  await pressControl('Next');
};

export const chooseAmountPattern = async (name: string) => {
  await pressControl(/^Same amount every time\?/);
  await chooseOption(name);
};

/** Enters 1 tablet at 08:00 every day and stops at the review. */
export const enterDailyTablet = async (name = 'Metformin') => {
  await submitMedicineStep(name);
  await submitDailyPreset('Once a day');
  await chooseOption('1');
  await pressControl('Next');
};

export const renderDoseStep = async (presetName = 'Once a day') => {
  const app = await renderMedicineForm();
  await submitMedicineStep('Metformin');
  await submitDailyPreset(presetName);
  return app;
};
