import {useNavigation} from '@react-navigation/native';
import {compact} from 'es-toolkit';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  formatAdherence,
  type Adherence,
} from '../../features/doses/calculateAdherence';
import {
  describeTakenCount,
  describeUntakenCounts,
} from '../../features/insights/describeAdherence';
import type {InsightRoutes} from '../../shared/navigation/insightRoutes';
import {spacing} from '../../shared/theme';
import {Text, Touchable} from '../../shared/ui';
import {AdherenceRing} from './AdherenceRing';
import {LinkLabel} from './LinkLabel';

const MIN_TEXT_WIDTH = 150;

type AdherenceFigureProps = {
  adherence: Adherence;
  listParams: InsightRoutes['CountedDoses'];
};

/** The ring and its sentence. Opens the doses that they count. */
export const AdherenceFigure = ({
  adherence,
  listParams,
}: AdherenceFigureProps): ReactNode => {
  const {t} = useTranslation('insights');
  const navigation = useNavigation();
  const {fontScale} = useWindowDimensions();
  const takenText = describeTakenCount(adherence);
  const untakenText = describeUntakenCounts(adherence);
  const content = (
    <>
      <AdherenceRing adherence={adherence} />
      <View style={[styles.text, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
        <Text variant="sectionTitle">{takenText}</Text>
        {untakenText ? <Text color="textSecondary">{untakenText}</Text> : null}
        {adherence.percent !== null && (
          <LinkLabel label={t('adherence.showDoses')} />
        )}
      </View>
    </>
  );
  return adherence.percent === null ? (
    <View accessible style={styles.figure}>
      {content}
    </View>
  ) : (
    <Touchable
      label={compact([
        formatAdherence(adherence),
        takenText,
        untakenText,
        t('adherence.showDoses'),
      ]).join(', ')}
      onPress={() => navigation.navigate('CountedDoses', listParams)}
      style={styles.figure}
    >
      {content}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.gutter,
  },
  text: {flexGrow: 1, flexShrink: 1, gap: spacing.tiny},
});
