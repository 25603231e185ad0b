import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {selectReminderPermissions} from '../../features/reminders/reminderStatusSlice';
import {
  PERMISSION_NAMES,
  type PermissionName,
} from '../../shared/services/ReminderScheduler';
import {useAppSelector} from '../../shared/store/hooks';
import {spacing} from '../../shared/theme';
import {Icon, layoutStyles, ListCard, Row, Text} from '../../shared/ui';
import {MissingPermissionBanner} from './MissingPermissionBanner';

/** Lists each phone setting that reminders depend on, those that need changing first. */
export const PermissionChecks = (): ReactNode => {
  const {t} = useTranslation('reminders');
  const permissions = useAppSelector(selectReminderPermissions);
  const listNames = (isGranted: boolean): PermissionName[] =>
    PERMISSION_NAMES.filter(name => permissions[name] === isGranted);
  const grantedNames = listNames(true);
  return (
    <>
      {listNames(false).map(name => (
        <MissingPermissionBanner key={name} name={name} />
      ))}
      {grantedNames.length > 0 && (
        <ListCard>
          {grantedNames.map(name => (
            <Row key={name} style={styles.row}>
              <Icon icon={CircleCheck} color="success" size={28} />
              <Text variant="bodyStrong" style={layoutStyles.fill}>
                {t(`permission.${name}.granted`)}
              </Text>
            </Row>
          ))}
        </ListCard>
      )}
    </>
  );
};

const styles = StyleSheet.create({row: {paddingVertical: spacing.gutter}});
