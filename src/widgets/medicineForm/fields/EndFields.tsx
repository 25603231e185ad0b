import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {getEndMode} from '../../../features/medicineForm/activeChoices';
import type {EndMode} from '../../../features/medicineForm/formValues';
import {useDateTimeFormatter} from '../../../shared/store/hooks';
import {addDays} from '../../../shared/time';
import {DateField, ListCard} from '../../../shared/ui';
import type {FormPageProps} from '../formPageProps';
import {CountField} from './CountField';
import {ExpandingRadioRow} from './ExpandingRadioRow';
import {FormField} from './FormField';

const END_MODES: EndMode[] = ['none', 'dayCount', 'doseCount', 'date'];
const PRESET_DAY_COUNTS = [7, 14, 28];

export const EndFields = ({
  origin,
  values,
  today,
  setValues,
}: FormPageProps): ReactNode => {
  const {t} = useTranslation('medicineForm');
  const {formatRelativeDate} = useDateTimeFormatter();
  const beginsCounting =
    origin.kind === 'edit' && origin.initialValues.endMode !== 'doseCount';

  const fieldsByMode: Record<EndMode, ReactNode> = {
    none: null,
    dayCount: (
      <CountField
        name="courseDayCount"
        label={t('end.courseDayCount')}
        hint={t('end.courseDayCountHint', {
          date: formatRelativeDate(values.startDate ?? today, today),
        })}
        presetCounts={[5, 7, 10, 14]}
      />
    ),
    doseCount: (
      <CountField
        name="courseDoseCount"
        label={t('end.courseDoseCount')}
        hint={t(
          beginsCounting
            ? 'end.courseDoseCountFromNowHint'
            : 'end.courseDoseCountHint',
        )}
      />
    ),
    date: (
      <FormField name="endDate">
        {controlProps => (
          <DateField
            label={t('end.lastDay')}
            today={today}
            presets={PRESET_DAY_COUNTS.map(count => ({
              label: t('end.inDays', {count}),
              value: addDays(today, count),
            }))}
            {...controlProps}
          />
        )}
      </FormField>
    ),
  };

  return (
    <ListCard>
      {END_MODES.filter(
        endMode => endMode !== 'doseCount' || values.frequency !== 'asNeeded',
      ).map(endMode => (
        <ExpandingRadioRow
          key={endMode}
          title={t(`end.${endMode}`)}
          isSelected={endMode === getEndMode(values)}
          onPress={() => setValues({endMode})}
        >
          {endMode === getEndMode(values) && fieldsByMode[endMode]}
        </ExpandingRadioRow>
      ))}
    </ListCard>
  );
};
