import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {View} from 'react-native';
import {layoutStyles} from '../../shared/ui';

type AnswerAreaProps = PropsWithChildren<{isAnswered: boolean}>;

/** Keeps its height once answered, so that no other control moves under the user's finger. */
export const AnswerArea = ({
  isAnswered,
  children,
}: AnswerAreaProps): ReactNode => {
  const [unansweredHeight, setUnansweredHeight] = useState(0);
  return (
    <View
      onLayout={({nativeEvent}) => {
        if (!isAnswered) {
          setUnansweredHeight(nativeEvent.layout.height);
        }
      }}
      style={[layoutStyles.stack, isAnswered && {minHeight: unansweredHeight}]}
    >
      {children}
    </View>
  );
};
