// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import {name as appName} from './app.json';
import {registerApp} from './src/native/registerApp';

registerApp(appName);
