import {useRef, useState} from 'react';
import {
  backUpMember,
  shareArchive,
} from '../../features/dataExport/exportMember';
import type {Member} from '../../shared/api/types';
import {describeRequestError} from '../../shared/i18n/describeRequestError';
import {useAppDispatch} from '../../shared/store/hooks';

export type ExportState =
  | {status: 'idle' | 'sending' | 'incomplete' | 'downloading' | 'done'}
  | {status: 'failed'; message: string};

type DataExport = {
  state: ExportState;
  /** In the state `incomplete`, exports what the server has. Ignores a call while another runs. */
  exportMember: (member: Member) => Promise<void>;
  resetState: () => void;
};

export const useDataExport = (): DataExport => {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<ExportState>({status: 'idle'});
  const isRunningRef = useRef(false);

  const runSteps = async (member: Member): Promise<ExportState> => {
    if (state.status !== 'incomplete') {
      setState({status: 'sending'});
      if (!(await dispatch(backUpMember(member.id)))) {
        return {status: 'incomplete'};
      }
    }
    setState({status: 'downloading'});
    await dispatch(shareArchive(member));
    return {status: 'done'};
  };

  const exportMember = async (member: Member) => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    try {
      setState(await runSteps(member));
    } catch (error) {
      setState({status: 'failed', message: describeRequestError(error)});
    } finally {
      isRunningRef.current = false;
    }
  };

  return {state, exportMember, resetState: () => setState({status: 'idle'})};
};
