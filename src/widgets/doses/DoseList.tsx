import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Dose} from '../../features/doses/dose';
import {sizes, spacing} from '../../shared/theme';
import {layoutStyles} from '../../shared/ui';
import {DoseLabel} from './DoseLabel';
import {statusAppearances} from './statusAppearances';
import {StatusLine} from './StatusLine';

type DoseListProps = {
  doses: Dose[];
  /** By index in `doses`. Each is shown below its medicine. */
  statusTexts: (string | null)[];
};

export const DoseList = ({doses, statusTexts}: DoseListProps): ReactNode => (
  <View style={layoutStyles.stack}>
    {doses.map((dose, index) => {
      const statusText = statusTexts[index];
      return (
        <View key={dose.key}>
          <DoseLabel dose={dose} />
          {statusText ? (
            <View style={styles.status}>
              <StatusLine
                label={statusText}
                {...statusAppearances[dose.status]}
              />
            </View>
          ) : null}
        </View>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  status: {paddingLeft: sizes.iconTile + spacing.gap, paddingTop: spacing.tiny},
});
