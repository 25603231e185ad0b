import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {addScannedPrescription} from '../../features/records/saveRecord';
import type {Member} from '../../shared/api/types';
import {useAppDispatch} from '../../shared/store/hooks';
import {useLeaveConfirmation, useSaveAction} from '../../shared/ui';
import {useMemberLabels} from '../members/useMemberLabels';
import {PageCamera} from '../pages/PageCamera';
import {usePageDraft} from '../pages/usePageDraft';

type PrescriptionScannerProps = {
  member: Member;
  resumedDraftId: string | undefined;
  onClose: () => void;
  onSaved: (recordId: string) => void;
};

export const PrescriptionScanner = ({
  member,
  resumedDraftId,
  onClose,
  onSaved,
}: PrescriptionScannerProps): ReactNode => {
  const {t} = useTranslation('records');
  const dispatch = useAppDispatch();
  const {forLabel} = useMemberLabels(member);
  const {runSave} = useSaveAction();
  const draft = usePageDraft({
    memberId: member.id,
    source: 'scan',
    resumedDraftId,
  });
  const {allowLeaving} = useLeaveConfirmation(draft.pages.length > 0);

  const savePrescription = async () => {
    const recordId = await dispatch(
      addScannedPrescription(member, draft.pages),
    );
    allowLeaving();
    onSaved(recordId);
  };

  return (
    <PageCamera
      title={forLabel ?? t('types.prescription')}
      draft={draft}
      opensOnLastPage
      onClose={onClose}
      onDone={() => runSave(savePrescription)}
    />
  );
};
