import type {MemberData} from '../../features/entities/memberData';
import type {FormOrigin} from '../../features/medicineForm/formOrigin';
import type {FormPage} from '../../features/medicineForm/formPages';
import type {MedicineFormValues} from '../../features/medicineForm/formValues';
import type {Review} from '../../features/medicineForm/review';
import type {LocalDate} from '../../shared/time';

export type FormPageProps = {
  data: MemberData;
  origin: FormOrigin;
  values: MedicineFormValues;
  today: LocalDate;
  setValues: (values: Partial<MedicineFormValues>) => void;
  openPage: (page: FormPage) => void;
};

export type ReviewCardProps = FormPageProps & {review: Review};
