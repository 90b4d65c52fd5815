import 'react-native-get-random-values';
import {registerApp} from './registerApp';
import {getApiUrl} from './src/services/device/config';
import {createNativeDevice} from './src/services/device/createNativeDevice';

registerApp(createNativeDevice({apiUrl: getApiUrl()}));
