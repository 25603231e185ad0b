import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectTextSize, userUpdated} from '../../features/account/accountSlice';
import {commitAction} from '../../shared/store/commitAction';
import {
  useAppDispatch,
  useAppSelector,
  useDateTimeFormatter,
} from '../../shared/store/hooks';
import {
  BackBar,
  Card,
  ListCard,
  RadioRow,
  Screen,
  ScreenTitle,
  SectionTitle,
  Text,
  useSaveAction,
} from '../../shared/ui';
import {MedicineLabel} from '../../widgets/medicines/MedicineLabel';

const TEXT_SIZES = ['large', 'xlarge'] as const;

export const TextSizeScreen = (): ReactNode => {
  const {t} = useTranslation('settings');
  const dispatch = useAppDispatch();
  const selectedSize = useAppSelector(selectTextSize);
  const {formatTime} = useDateTimeFormatter();
  const {runSave} = useSaveAction();

  return (
    <Screen header={<BackBar />}>
      <ScreenTitle
        title={t('textSize.title')}
        subtitle={t('textSize.systemHint')}
      />
      <ListCard>
        {TEXT_SIZES.map(textSize => (
          <RadioRow
            key={textSize}
            title={t(`textSize.${textSize}`)}
            isSelected={textSize === selectedSize}
            onPress={() =>
              runSave(() => dispatch(commitAction(userUpdated({textSize}))))
            }
          />
        ))}
      </ListCard>
      <SectionTitle title={t('textSize.sampleTitle')} />
      <Card>
        <Text variant="title">{formatTime('08:00')}</Text>
        <MedicineLabel
          medicine={{name: t('textSize.sampleName'), color: 'sky'}}
          form="tablet"
          strength={null}
          detail={t('textSize.sampleDetail')}
        />
      </Card>
    </Screen>
  );
};
