import './intlPolyfills';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import account from './en/account.json';
import common from './en/common.json';
import dosage from './en/dosage.json';
import doses from './en/doses.json';
import family from './en/family.json';
import home from './en/home.json';
import insights from './en/insights.json';
import medicineForm from './en/medicineForm.json';
import medicines from './en/medicines.json';
import pages from './en/pages.json';
import records from './en/records.json';
import reminders from './en/reminders.json';
import settings from './en/settings.json';
import stock from './en/stock.json';
import summary from './en/summary.json';
import sync from './en/sync.json';

const englishResources = {
  account,
  common,
  dosage,
  doses,
  family,
  home,
  insights,
  medicineForm,
  medicines,
  pages,
  records,
  reminders,
  settings,
  stock,
  summary,
  sync,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

/** Components call `useTranslation`; code outside React calls `i18n.t`. */
export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: {en: englishResources},
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt names.
  interpolation: {escapeValue: false},
});
