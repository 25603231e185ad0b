import FileX from 'lucide-react-native/icons/file-x';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import type {FileRefusal} from '../../features/pages/importPages';
import {Banner, Button, Text} from '../../shared/ui';

type FileRefusalBannerProps = {refusals: FileRefusal[]; onDismiss: () => void};

export const FileRefusalBanner = ({
  refusals,
  onDismiss,
}: FileRefusalBannerProps): ReactNode => {
  const {t} = useTranslation('pages');

  // iOS has no live regions.
  useEffect(() => {
    if (refusals.length > 0) {
      AccessibilityInfo.announceForAccessibility(
        t('refusals.title', {count: refusals.length}),
      );
    }
  }, [refusals, t]);

  return (
    refusals.length > 0 && (
      <Banner
        tone="warning"
        icon={FileX}
        title={t('refusals.title', {count: refusals.length})}
      >
        {refusals.map(({name, reason}, index) => (
          <Text key={index} color="warning">
            {t(`refusals.${reason}`, {
              file: name ? t('refusals.named', {name}) : t('refusals.unnamed'),
            })}
          </Text>
        ))}
        <Button
          variant="inverse"
          size="compact"
          label={t('refusals.dismiss')}
          onPress={onDismiss}
        />
      </Banner>
    )
  );
};
