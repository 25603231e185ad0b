import {yupResolver} from '@hookform/resolvers/yup';
import {isEqual} from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import {useRef, useState, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View, type ScrollView} from 'react-native';
import type {MemberData} from '../../features/entities/memberData';
import {listRecordPages} from '../../features/records/recordQueries';
import {
  recordSchema,
  type RecordFormValues,
} from '../../features/records/recordSchemas';
import {addRecord, updateRecord} from '../../features/records/saveRecord';
import type {MedicalRecord} from '../../shared/api/types';
import {useAppDispatch} from '../../shared/store/hooks';
import {
  BackBar,
  Button,
  layoutStyles,
  Screen,
  ScreenTitle,
  useLeaveConfirmation,
  useSaveAction,
} from '../../shared/ui';
import {useMemberTime} from '../doses/useMemberTime';
import {useMemberLabels} from '../members/useMemberLabels';
import {PageEditor} from '../pages/PageEditor';
import {usePageDraft} from '../pages/usePageDraft';
import {RecordFields} from './RecordFields';

type RecordFormProps = {
  data: MemberData;
  /** Undefined for a new record. */
  record: MedicalRecord | undefined;
  resumedDraftId: string | undefined;
  onSaved: (recordId: string) => void;
};

export const RecordForm = ({
  data,
  record,
  resumedDraftId,
  onSaved,
}: RecordFormProps): ReactNode => {
  const {t} = useTranslation('records');
  const dispatch = useAppDispatch();
  const {member} = data;
  const {today} = useMemberTime(member);
  const {forLabel, saveLabel} = useMemberLabels(member);
  const {runSave, isSaving} = useSaveAction();
  const scrollRef = useRef<ScrollView>(null);
  const [fieldsOffset, setFieldsOffset] = useState(0);

  const [snapshot] = useState(
    record && {record, pages: listRecordPages(data, record.id)},
  );
  const draft = usePageDraft({
    memberId: member.id,
    source: 'manual',
    recordId: record?.id,
    resumedDraftId,
    savedPages: snapshot?.pages,
  });
  const {control, formState, handleSubmit} = useForm<RecordFormValues>({
    resolver: yupResolver(recordSchema),
    defaultValues: {
      title: record?.title ?? '',
      type: record?.type,
      recordDate: record?.recordDate ?? today,
      doctorName: record?.doctorName ?? '',
      facility: record?.facility ?? '',
      notes: record?.notes ?? '',
    },
  });
  const {allowLeaving} = useLeaveConfirmation(
    formState.isDirty || !isEqual(draft.pages, snapshot?.pages ?? []),
  );

  const storeRecord = async (values: RecordFormValues) => {
    const input = {values, pages: draft.pages};
    if (!snapshot) {
      return dispatch(addRecord(member.id, input));
    }
    await dispatch(updateRecord(member.id, input, snapshot));
    return snapshot.record.id;
  };

  const submitForm = handleSubmit(
    async values => {
      const recordId = await storeRecord(values);
      allowLeaving();
      onSaved(recordId);
    },
    // These two have no text input that react-hook-form could focus.
    errors => {
      if (errors.type || errors.recordDate) {
        scrollRef.current?.scrollTo({y: fieldsOffset});
      }
    },
  );

  return (
    <Screen
      scrollRef={scrollRef}
      header={<BackBar />}
      footer={
        <Button
          icon={Check}
          label={saveLabel}
          isLoading={isSaving}
          isDisabled={draft.isImporting}
          onPress={() => runSave(submitForm)}
        />
      }
    >
      <ScreenTitle
        title={t(record ? 'form.editTitle' : 'form.addTitle')}
        subtitle={forLabel}
      />
      <PageEditor draft={draft} />
      <View
        style={layoutStyles.stack}
        onLayout={event => setFieldsOffset(event.nativeEvent.layout.y)}
      >
        <RecordFields control={control} today={today} />
      </View>
    </Screen>
  );
};
