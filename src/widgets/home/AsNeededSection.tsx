import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {listAsNeededMedicines} from '../../features/doses/asNeededDoses';
import type {MemberData} from '../../features/entities/memberData';
import {selectNow} from '../../shared/store/deviceSlice';
import {useAppSelector} from '../../shared/store/hooks';
import {Card, SectionTitle} from '../../shared/ui';
import {AsNeededAction} from '../doses/AsNeededAction';
import {AsNeededLabel} from '../doses/AsNeededLabel';

type AsNeededSectionProps = {data: MemberData};

export const AsNeededSection = ({data}: AsNeededSectionProps): ReactNode => {
  const {t} = useTranslation('doses');
  const asNeededMedicines = listAsNeededMedicines(
    data,
    useAppSelector(selectNow),
  );
  return (
    asNeededMedicines.length > 0 && (
      <>
        <SectionTitle title={t('asNeeded.title')} />
        {asNeededMedicines.map(({medicine, version}) => (
          <Card key={medicine.id}>
            <AsNeededLabel medicine={medicine} version={version} />
            <AsNeededAction data={data} medicine={medicine} />
          </Card>
        ))}
      </>
    )
  );
};
