import Trash from 'lucide-react-native/icons/trash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, useConfirmation, useSaveAction} from '../../shared/ui';

type DeleteButtonProps = {
  label: string;
  confirmationTitle: string;
  confirmationMessage: string;
  onDelete: () => Promise<void>;
};

/** Calls `onDelete` after a confirmation. */
export const DeleteButton = ({
  label,
  confirmationTitle,
  confirmationMessage,
  onDelete,
}: DeleteButtonProps): ReactNode => {
  const {t} = useTranslation('records');
  const requestConfirmation = useConfirmation();
  const {runSave} = useSaveAction();

  const confirmDeletion = async () => {
    const isConfirmed = await requestConfirmation({
      title: confirmationTitle,
      message: confirmationMessage,
      confirmLabel: t('detail.deleteConfirm'),
      cancelLabel: t('detail.deleteCancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runSave(onDelete);
    }
  };

  return (
    <Button
      variant="danger"
      icon={Trash}
      label={label}
      onPress={confirmDeletion}
    />
  );
};
