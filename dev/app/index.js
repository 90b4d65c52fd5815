// The entry point of debug builds: real device services and the fake PushGateway.
import 'react-native-get-random-values';
import {registerApp} from '../../app/registerApp';
import {createNativeDevice} from '../../app/src/services/device/createNativeDevice';
import {createInboxPushGateway} from '../device/createInboxPushGateway';

// The iOS simulator shares the host's loopback; Android needs `adb reverse`.
const apiUrl = 'http://localhost:8080';
const inboxUrl = 'http://localhost:8025';

const device = createNativeDevice({apiUrl});
registerApp({...device, push: createInboxPushGateway({...device, inboxUrl})});
