import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../shared/theme';
import {
  Card,
  GradientFill,
  layoutStyles,
  Row,
  SectionTitle,
  Text,
} from '../../shared/ui';

const STEP_NUMBERS = [1, 2, 3] as const;

type FamilyCodeCardsProps = {code: string};

export const FamilyCodeCards = ({code}: FamilyCodeCardsProps): ReactNode => {
  const {t} = useTranslation('family');
  return (
    <>
      <Card style={styles.codeCard}>
        <GradientFill />
        <Text color="textOnGradient">{t('invitation.codeLabel')}</Text>
        <Text
          selectable
          variant="title"
          color="textOnGradient"
          align="center"
          style={styles.code}
        >
          {code}
        </Text>
        <Text color="textOnGradient" align="center">
          {t('invitation.codeNote')}
        </Text>
      </Card>
      <SectionTitle title={t('invitation.stepsTitle')} />
      <Card>
        {STEP_NUMBERS.map(stepNumber => (
          <Row key={stepNumber}>
            <View style={styles.stepNumber}>
              <Text variant="itemTitle" color="accentText" align="center">
                {stepNumber}
              </Text>
            </View>
            <Text style={layoutStyles.fill}>
              {t(`invitation.step${stepNumber}`)}
            </Text>
          </Row>
        ))}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  codeCard: {
    alignItems: 'center',
    gap: spacing.small,
    backgroundColor: colors.accent,
    overflow: 'hidden',
  },
  code: {letterSpacing: 3},
  stepNumber: {
    minWidth: 44,
    minHeight: 44,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentSurface,
  },
});
