import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {searchTimeZones} from '../../features/family/searchTimeZones';
import {selectNow} from '../../shared/store/deviceSlice';
import {useAppSelector, useDateTimeFormatter} from '../../shared/store/hooks';
import {convertToLocalTime, getTimeZoneCity} from '../../shared/time';
import {
  DetailRow,
  DividedList,
  ListRow,
  Sheet,
  TextField,
} from '../../shared/ui';

type TimeZoneFieldProps = {value: string; onChange: (timeZone: string) => void};

export const TimeZoneField = ({
  value,
  onChange,
}: TimeZoneFieldProps): ReactNode => {
  const {t} = useTranslation('family');
  const now = useAppSelector(selectNow);
  const {formatTime} = useDateTimeFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState('');

  const formatWithTime = (name: string, timeZone: string) =>
    t('form.timeZoneNow', {
      name,
      time: formatTime(convertToLocalTime(now, timeZone).timeOfDay),
    });

  const selectTimeZone = (timeZone: string) => {
    setIsOpen(false);
    onChange(timeZone);
  };

  return (
    <>
      <DetailRow
        label={t('form.timeZoneLabel')}
        value={formatWithTime(getTimeZoneCity(value), value)}
        onChange={() => setIsOpen(true)}
      />
      <Sheet
        title={t('fields.timeZone')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <TextField
          autoFocus
          autoCorrect={false}
          label={t('form.timeZoneSearch')}
          hint={t('form.timeZoneHint')}
          value={query}
          onChangeText={setQuery}
        />
        <DividedList>
          {searchTimeZones(query).map(({timeZone, countryName, cityNames}) => (
            <ListRow
              key={timeZone}
              title={formatWithTime(countryName, timeZone)}
              subtitle={cityNames.join(', ')}
              onPress={() => selectTimeZone(timeZone)}
            />
          ))}
        </DividedList>
      </Sheet>
    </>
  );
};
