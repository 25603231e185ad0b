import Images from 'lucide-react-native/icons/images';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Table from 'lucide-react-native/icons/table';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Member} from '../../shared/api/types';
import {
  Card,
  IconTile,
  layoutStyles,
  ListCard,
  RadioRow,
  Row,
  SectionTitle,
  Text,
} from '../../shared/ui';

const CONTENT_ROWS = [
  {name: 'tables', icon: Table, color: 'mint'},
  {name: 'pages', icon: Images, color: 'sky'},
  {name: 'privacy', icon: LockOpen, color: 'amber'},
] as const;

type ExportOptionsProps = {
  members: Member[];
  selectedMemberId: string;
  onSelect: (memberId: string) => void;
};

export const ExportOptions = ({
  members,
  selectedMemberId,
  onSelect,
}: ExportOptionsProps): ReactNode => {
  const {t} = useTranslation('summary');
  return (
    <>
      {members.length > 1 && (
        <>
          <SectionTitle title={t('export.person')} />
          <ListCard>
            {members.map(({id, name}) => (
              <RadioRow
                key={id}
                title={name}
                isSelected={id === selectedMemberId}
                onPress={() => onSelect(id)}
              />
            ))}
          </ListCard>
        </>
      )}
      <SectionTitle title={t('export.contents')} />
      <Card>
        {CONTENT_ROWS.map(({name, icon, color}) => (
          <Row key={name}>
            <IconTile icon={icon} color={color} size={48} />
            <Text style={layoutStyles.fill}>{t(`export.${name}`)}</Text>
          </Row>
        ))}
      </Card>
    </>
  );
};
