import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {selectTextSize} from '../../features/account/accountSlice';
import {isPastMedicine} from '../../features/doses/medicineState';
import {formatMedicineName} from '../../features/medicines/formatDose';
import {summarizeSchedule} from '../../features/medicines/summarizeSchedule';
import {describeStock} from '../../features/stock/describeStock';
import type {MedicineOverview} from '../../features/stock/medicineOverviews';
import type {Member} from '../../shared/api/types';
import {useAppSelector, useDateTimeFormatter} from '../../shared/store/hooks';
import {Button, Card, Icon, Row, Text, Touchable} from '../../shared/ui';
import {useMemberTime} from '../doses/useMemberTime';
import {LowStockBadge} from '../stock/LowStockBadge';
import {StockBar} from '../stock/StockBar';
import {MedicineLabel} from './MedicineLabel';
import {MedicineStatusBadge} from './MedicineStatusBadge';

type MedicineCardProps = {member: Member; overview: MedicineOverview};

/** A medicine with its schedule, status and stock. Opens the medicine's detail screen. */
export const MedicineCard = ({
  member,
  overview,
}: MedicineCardProps): ReactNode => {
  const {t} = useTranslation('stock');
  const navigation = useNavigation();
  const formatter = useDateTimeFormatter();
  const {today} = useMemberTime(member);
  // At the larger size the name needs the chevron's width.
  const showsChevron = useAppSelector(selectTextSize) === 'large';
  const {medicine, version} = overview;
  const stock = isPastMedicine(overview) ? null : overview.stock;
  const name = formatMedicineName(medicine.name, version.strength);
  const summary = summarizeSchedule(version, today, formatter);
  const params = {memberId: member.id, medicineId: medicine.id};
  const openDetail = () => navigation.navigate('MedicineDetail', params);

  // The whole card takes a tap, but as one accessible control it would hide Refill from VoiceOver.
  return (
    <Pressable accessible={false} onPress={openDetail}>
      <Card>
        <Touchable label={`${name}, ${summary}`} onPress={openDetail}>
          <MedicineLabel
            medicine={medicine}
            form={version.form}
            strength={version.strength}
            detail={summary}
          >
            {showsChevron && <Icon icon={ChevronRight} color="textSecondary" />}
          </MedicineLabel>
        </Touchable>
        <MedicineStatusBadge state={overview} />
        {stock?.isLow && (
          <Row wraps justify="space-between">
            <LowStockBadge stock={stock} />
            <Button
              variant="secondary"
              size="compact"
              label={t('refillAction')}
              accessibilityLabel={t('refillMedicine', {name})}
              onPress={() => navigation.navigate('Refill', params)}
            />
          </Row>
        )}
        {stock && !stock.isLow && (
          <>
            <StockBar stock={stock} />
            <Text color="textSecondary">{describeStock(stock, formatter)}</Text>
          </>
        )}
      </Card>
    </Pressable>
  );
};
