import type {ReactNode} from 'react';
import {ListCard} from '../../../shared/ui';
import {RecordPicker} from '../../records/RecordPicker';
import type {FormPageProps} from '../formPageProps';

export const PrescriptionPage = ({
  data,
  values,
  setValues,
}: FormPageProps): ReactNode => (
  <ListCard>
    <RecordPicker
      data={data}
      value={values.recordId}
      onChange={recordId => setValues({recordId})}
    />
  </ListCard>
);
