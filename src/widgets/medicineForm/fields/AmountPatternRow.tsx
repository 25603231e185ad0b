import {compact} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  canVaryByTime,
  canVaryByWeekday,
  getAmountPattern,
  hasAmountPerTime,
} from '../../../features/medicineForm/activeChoices';
import type {
  AmountPattern,
  DosageValues,
} from '../../../features/medicineForm/formValues';
import {
  DividedList,
  ListCard,
  ListRow,
  RadioRow,
  Sheet,
  SwitchRow,
} from '../../../shared/ui';
import type {FormPageProps} from '../formPageProps';

type AmountChoice = AmountPattern | 'byTime';

const listAmountChoices = (values: DosageValues): AmountChoice[] =>
  compact([
    'constant',
    canVaryByTime(values) && 'byTime',
    canVaryByWeekday(values) && 'byWeekday',
    'taper',
  ]);

export const AmountPatternRow = ({
  values,
  setValues,
}: FormPageProps): ReactNode => {
  const {t} = useTranslation('medicineForm');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pattern = getAmountPattern(values);
  const selectedChoice =
    pattern === 'constant' && hasAmountPerTime(values) ? 'byTime' : pattern;

  const selectChoice = (choice: AmountChoice) => {
    setIsSheetOpen(false);
    if (choice !== selectedChoice) {
      setValues({
        amountPattern: choice === 'byTime' ? 'constant' : choice,
        isAmountByTime: choice === 'byTime',
      });
    }
  };

  return (
    <>
      <ListCard>
        <ListRow
          title={t('amount.question')}
          subtitle={t(`amount.${selectedChoice}`)}
          onPress={() => setIsSheetOpen(true)}
        />
        {pattern !== 'constant' && canVaryByTime(values) && (
          <SwitchRow
            title={t('amount.alsoByTime')}
            isOn={values.isAmountByTime}
            onChange={isAmountByTime => setValues({isAmountByTime})}
          />
        )}
      </ListCard>
      <Sheet
        title={t('amount.question')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <DividedList>
          {listAmountChoices(values).map(choice => (
            <RadioRow
              key={choice}
              title={t(`amount.${choice}`)}
              isSelected={choice === selectedChoice}
              onPress={() => selectChoice(choice)}
            />
          ))}
        </DividedList>
      </Sheet>
    </>
  );
};
