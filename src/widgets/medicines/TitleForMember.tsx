import type {ReactNode} from 'react';
import type {Member} from '../../shared/api/types';
import {ScreenTitle} from '../../shared/ui';
import {useMemberLabels} from '../members/useMemberLabels';

type TitleForMemberProps = {member: Member; title: string; subtitle: string};

/** A screen title under the line "For Dad". */
export const TitleForMember = ({
  member,
  ...titleProps
}: TitleForMemberProps): ReactNode => (
  <ScreenTitle overline={useMemberLabels(member).forLabel} {...titleProps} />
);
