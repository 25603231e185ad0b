import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ReadingSeries} from '../../features/insights/readingSeries';
import {formatReading} from '../../features/records/readingValue';
import {useDateTimeFormatter} from '../../shared/store/hooks';
import {Button, Card, Text} from '../../shared/ui';
import {ReadingChart} from './ReadingChart';

type ReadingCardProps = {series: ReadingSeries; onShowReadings: () => void};

export const ReadingCard = ({
  series,
  onShowReadings,
}: ReadingCardProps): ReactNode => {
  const {t} = useTranslation('insights');
  const {formatDate} = useDateTimeFormatter();
  const {latest, readings} = series;
  const buttonLabel = t('readings.show', {count: readings.length});
  return (
    <Card>
      <View accessible>
        <Text variant="itemTitle">{latest.label}</Text>
        <Text variant="heading">{formatReading(latest)}</Text>
        <Text color="textSecondary">
          {t('readings.latest', {
            date: formatDate(latest.takenOn, 'shortWithYear'),
          })}
        </Text>
      </View>
      <ReadingChart series={series} />
      <Button
        variant="secondary"
        size="compact"
        label={buttonLabel}
        accessibilityLabel={`${buttonLabel}: ${latest.label}`}
        onPress={onShowReadings}
      />
    </Card>
  );
};
