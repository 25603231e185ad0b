import type {ReactNode} from 'react';
import {ListRow, type ListRowContent} from './ListRow';
import {SelectionMark} from './SelectionMark';

type RadioRowProps = ListRowContent & {
  isSelected: boolean;
  onPress: () => void;
};

export const RadioRow = ({
  isSelected,
  ...rowProps
}: RadioRowProps): ReactNode => (
  <ListRow
    role="radio"
    aria-checked={isSelected}
    trailing={<SelectionMark isSelected={isSelected} />}
    {...rowProps}
  />
);
