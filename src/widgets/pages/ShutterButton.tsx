import Camera from 'lucide-react-native/icons/camera';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {colors} from '../../shared/theme';
import {Icon, Touchable} from '../../shared/ui';

const DIAMETER = 96;

type ShutterButtonProps = {isBusy: boolean; onPress: () => void};

export const ShutterButton = ({
  isBusy,
  onPress,
}: ShutterButtonProps): ReactNode => {
  const {t} = useTranslation('pages');
  return (
    <Touchable
      label={t('camera.shutter')}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={styles.ring}
    >
      <View style={styles.disc}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors.text} />
        ) : (
          <Icon icon={Camera} size={36} />
        )}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  ring: {
    width: DIAMETER,
    height: DIAMETER,
    padding: 5,
    borderRadius: DIAMETER / 2,
    borderWidth: 4,
    borderColor: colors.surface,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DIAMETER / 2,
    backgroundColor: colors.surface,
  },
});
