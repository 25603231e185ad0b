import {uniq} from 'es-toolkit';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useDateTimeFormatter} from '../../shared/store/hooks';
import {splitLocalDate, type DateRange} from '../../shared/time';
import {
  Button,
  DividedList,
  PresetChips,
  RadioRow,
  Sheet,
} from '../../shared/ui';

type HistoryMonthPickerProps = {
  /** Newest first. */
  months: DateRange[];
  /** Null stands for the last 30 days. */
  value: DateRange | null;
  onChange: (month: DateRange | null) => void;
};

const getYear = (month: DateRange): number =>
  splitLocalDate(month.startDate).year;

export const HistoryMonthPicker = ({
  months,
  value,
  onChange,
}: HistoryMonthPickerProps): ReactNode => {
  const {t} = useTranslation('doses');
  const {formatDate} = useDateTimeFormatter();
  const years = uniq(months.map(getYear));
  const [isOpen, setIsOpen] = useState(false);
  const [year, setYear] = useState(value ? getYear(value) : years[0]);

  const formatMonth = (month: DateRange | null) =>
    month ? formatDate(month.startDate, 'month') : t('history.recent');

  const selectMonth = (month: DateRange | null) => {
    setIsOpen(false);
    onChange(month);
  };

  return (
    <>
      <Button
        variant="secondary"
        size="compact"
        icon={CalendarDays}
        label={formatMonth(value)}
        accessibilityLabel={`${formatMonth(value)}. ${t('history.choosePeriod')}`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={t('history.choosePeriod')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        {years.length > 1 && (
          <PresetChips
            presets={years.map(option => ({
              label: String(option),
              value: option,
            }))}
            value={year}
            onChange={setYear}
          />
        )}
        <DividedList>
          {[null, ...months.filter(month => getYear(month) === year)].map(
            month => (
              <RadioRow
                key={formatMonth(month)}
                title={formatMonth(month)}
                isSelected={formatMonth(month) === formatMonth(value)}
                onPress={() => selectMonth(month)}
              />
            ),
          )}
        </DividedList>
      </Sheet>
    </>
  );
};
