import {Platform, type ViewProps} from 'react-native';

/** On iOS the roles `tablist` and `tab` map to no trait. VoiceOver announces the items of a `tabbar`. */
export const tabListProps = Platform.select<ViewProps>({
  ios: {accessibilityRole: 'tabbar'},
  default: {role: 'tablist'},
});
