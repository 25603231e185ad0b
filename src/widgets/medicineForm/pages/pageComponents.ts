import type {ComponentType} from 'react';
import type {FormPage} from '../../../features/medicineForm/formPages';
import {DailyPresets} from '../fields/DailyPresets';
import {EndFields} from '../fields/EndFields';
import {MealRelationCard} from '../fields/MealRelationCard';
import {StartDateField} from '../fields/StartDateField';
import type {FormPageProps} from '../formPageProps';
import {ReviewPage} from '../review/ReviewPage';
import {ColorPage} from './ColorPage';
import {DirectionsPage} from './DirectionsPage';
import {DosePage} from './DosePage';
import {EveryNHoursPage} from './EveryNHoursPage';
import {FrequencyPage} from './FrequencyPage';
import {MedicinePage} from './MedicinePage';
import {OtherFrequencyPage} from './OtherFrequencyPage';
import {PrescriptionPage} from './PrescriptionPage';
import {
  CoursePage,
  CyclicPage,
  EveryNDaysPage,
  MonthlyPage,
} from './recurrencePages';
import {StockPage} from './StockPage';
import {WeekdaysPage} from './WeekdaysPage';

export const pageComponents: Record<FormPage, ComponentType<FormPageProps>> = {
  medicine: MedicinePage,
  frequency: FrequencyPage,
  otherFrequency: OtherFrequencyPage,
  weekdays: WeekdaysPage,
  weekly: WeekdaysPage,
  everyNDays: EveryNDaysPage,
  everyNHours: EveryNHoursPage,
  monthly: MonthlyPage,
  cyclic: CyclicPage,
  taper: DailyPresets,
  course: CoursePage,
  dose: DosePage,
  review: ReviewPage,
  start: StartDateField,
  end: EndFields,
  stock: StockPage,
  food: MealRelationCard,
  directions: DirectionsPage,
  color: ColorPage,
  prescription: PrescriptionPage,
};
