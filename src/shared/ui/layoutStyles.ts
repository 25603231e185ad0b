import {StyleSheet} from 'react-native';
import {spacing} from '../theme';

export const layoutStyles = StyleSheet.create({
  /** Takes the remaining space; its text wraps. */
  fill: {flex: 1},
  /** Shares a wrapping row, and takes a whole line when its content needs one. */
  grow: {flexGrow: 1, maxWidth: '100%'},
  stack: {gap: spacing.gap},
  centered: {flexGrow: 1, justifyContent: 'center', paddingTop: spacing.card},
});
