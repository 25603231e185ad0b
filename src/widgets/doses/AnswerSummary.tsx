import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {ZoomIn} from 'react-native-reanimated';
import {calculateAdherence} from '../../features/doses/calculateAdherence';
import {describeStatusCounts} from '../../features/doses/describeDose';
import type {Dose} from '../../features/doses/dose';
import {colors, radii, sizes, spacing, tones} from '../../shared/theme';
import {Icon, Row, Text} from '../../shared/ui';

type AnswerSummaryProps = {
  doses: Dose[];
  detail?: string | null;
  /** Gives it a background of its own, for use outside a card. */
  isPanel?: boolean;
};

/** Replaces the buttons of an answered slot. It is no control, so a second tap does nothing. */
export const AnswerSummary = ({
  doses,
  detail,
  isPanel,
}: AnswerSummaryProps): ReactNode => {
  const {t} = useTranslation('doses');
  const count = doses.length;
  const takenCount = doses.filter(dose => dose.status === 'taken').length;
  const {foreground, background} =
    tones[takenCount > 0 ? 'success' : 'neutral'];
  const title =
    takenCount > 0 && takenCount < count
      ? describeStatusCounts(calculateAdherence(doses))
      : t(takenCount > 0 ? 'answer.allTaken' : 'answer.allSkipped', {count});

  return (
    <Row
      accessible
      aria-live="polite"
      style={[
        styles.summary,
        isPanel && [styles.panel, {backgroundColor: colors[background]}],
      ]}
    >
      <Animated.View
        entering={ZoomIn.duration(200)}
        style={!isPanel && [styles.halo, {backgroundColor: colors[background]}]}
      >
        <View style={[styles.mark, {backgroundColor: colors[foreground]}]}>
          <Icon
            icon={takenCount > 0 ? Check : Minus}
            color="textOnGradient"
            size={36}
            strokeWidth={3}
          />
        </View>
      </Animated.View>
      <View style={styles.text}>
        <Text variant="heading" color={foreground}>
          {title}
        </Text>
        {detail ? <Text color="textSecondary">{detail}</Text> : null}
      </View>
    </Row>
  );
};

const MARK_SIZE = 60;

const styles = StyleSheet.create({
  summary: {flexGrow: 1, minHeight: sizes.heroButton},
  panel: {
    justifyContent: 'center',
    padding: spacing.small,
    borderRadius: radii.card,
  },
  halo: {padding: spacing.gap, borderRadius: MARK_SIZE},
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  text: {flexShrink: 1},
});
