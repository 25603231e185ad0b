import {Platform} from 'react-native';

// gifted-charts requires a native gradient package unless the reported version is at least 0.87,
// and react-native-web reports none.
Object.assign(Platform, {
  constants: {reactNativeVersion: {major: 0, minor: 87, patch: 0}},
});
