import FileDown from 'lucide-react-native/icons/file-down';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  selectMembers,
  selectSelectedMemberData,
} from '../../features/members/selectors';
import {selectCanSync} from '../../features/sync/selectors';
import {useAppSelector} from '../../shared/store/hooks';
import {BackBar, Button, Screen} from '../../shared/ui';
import {ExportOptions} from '../../widgets/dataExport/ExportOptions';
import {ExportStatusCard} from '../../widgets/dataExport/ExportStatusCard';
import {ExportUnavailableCard} from '../../widgets/dataExport/ExportUnavailableCard';
import {useDataExport} from '../../widgets/dataExport/useDataExport';
import {TitleForMember} from '../../widgets/medicines/TitleForMember';
import {RemovedItemScreen} from '../../widgets/members/RemovedItemScreen';

export const ExportDataScreen = (): ReactNode => {
  const {t} = useTranslation('summary');
  const members = useAppSelector(selectMembers);
  const canSync = useAppSelector(selectCanSync);
  const initialMemberId = useAppSelector(selectSelectedMemberData)?.member.id;
  const [memberId, setMemberId] = useState(initialMemberId);
  const {state, exportMember, resetState} = useDataExport();
  const member = members.find(({id}) => id === memberId);
  if (!member) {
    return <RemovedItemScreen />;
  }
  const canStart = canSync && state.status === 'idle';

  return (
    <Screen
      header={<BackBar />}
      footer={
        canStart && (
          <Button
            icon={FileDown}
            label={t('export.start')}
            onPress={() => exportMember(member)}
          />
        )
      }
    >
      <TitleForMember
        member={member}
        title={t('export.title')}
        subtitle={t('export.subtitle')}
      />
      {canStart && (
        <ExportOptions
          members={members}
          selectedMemberId={member.id}
          onSelect={setMemberId}
        />
      )}
      {canSync ? (
        <ExportStatusCard
          state={state}
          onExport={() => exportMember(member)}
          onClose={resetState}
        />
      ) : (
        <ExportUnavailableCard memberId={member.id} />
      )}
    </Screen>
  );
};
