import {useNavigation} from '@react-navigation/native';
import {useState, type ComponentProps, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {MemberData} from '../../features/entities/memberData';
import {
  shareSummary,
  type SummaryFormat,
} from '../../features/summary/shareSummary';
import {useAppDispatch} from '../../shared/store/hooks';
import {Button, useToast} from '../../shared/ui';

type ShareSummaryButtonProps = Pick<
  ComponentProps<typeof Button>,
  'label' | 'icon' | 'variant'
> & {
  data: MemberData;
  format: SummaryFormat;
};

export const ShareSummaryButton = ({
  data,
  format,
  ...buttonProps
}: ShareSummaryButtonProps): ReactNode => {
  const {t} = useTranslation('summary');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isSharing, setIsSharing] = useState(false);

  const shareDocument = async () => {
    setIsSharing(true);
    try {
      const result = await dispatch(shareSummary(data, format));
      if (result.status === 'unprintable') {
        navigation.navigate('UnprintableText', {
          memberId: data.member.id,
          words: result.words,
        });
      }
    } catch {
      // Not reported, since the error's file path holds the member's name.
      showToast({tone: 'danger', message: t('share.failed')});
    } finally {
      setIsSharing(false);
    }
  };

  return (
    <Button {...buttonProps} isLoading={isSharing} onPress={shareDocument} />
  );
};
