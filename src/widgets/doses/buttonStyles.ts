import {StyleSheet} from 'react-native';

export const buttonStyles = StyleSheet.create({
  /** Shares a wrapping row with one other button, unless its label needs the whole line. */
  halfWidth: {flexGrow: 1, minWidth: '48%', maxWidth: '100%'},
});
