import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {selectRelationLabel} from '../../features/family/memberLink';
import type {Member} from '../../shared/api/types';
import {useAppSelector} from '../../shared/store/hooks';
import {iconColors, radii, sizes, type IconColorName} from '../../shared/theme';
import {GradientFill, layoutStyles, Row, Text} from '../../shared/ui';

const RELATION_COLORS: Record<Member['relation'], IconColorName> = {
  self: 'violet',
  parent: 'mint',
  spouse: 'rose',
  child: 'amber',
  other: 'sky',
};

type MemberLabelProps = PropsWithChildren<{member: Member}>;

/** A member's initial, name and relation. Its child is shown at the trailing edge. */
export const MemberLabel = ({
  member,
  children,
}: MemberLabelProps): ReactNode => {
  const relation = useAppSelector(state => selectRelationLabel(state, member));
  const color = iconColors[RELATION_COLORS[member.relation]];
  const [initial] = member.name;
  return (
    <Row>
      <View aria-hidden style={styles.avatar}>
        <GradientFill gradient={color} />
        <Text variant="title" style={{color: color.stroke}}>
          {initial?.toUpperCase()}
        </Text>
      </View>
      <View style={layoutStyles.fill}>
        <Text variant="itemTitle">{member.name}</Text>
        <Text color="textSecondary">{relation}</Text>
      </View>
      {children}
    </Row>
  );
};

const styles = StyleSheet.create({
  avatar: {
    width: sizes.mainButton,
    height: sizes.mainButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
