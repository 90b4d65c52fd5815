import {createRoot} from 'react-dom/client';
import App from '../../../app/App';
import {runBackgroundSync} from '../../../app/src/services/backgroundSync';
import {getRuntime} from '../../../app/src/services/runtime';
import {createPreviewDevice} from './createPreviewDevice';
import './phone.css';
import {simulateKeyboard} from './simulateKeyboard';
import {SystemBars} from './SystemBars';

const {device, controls} = await createPreviewDevice();
const runtime = getRuntime(device);
await runtime.ready;
device.background.registerTask(() => runBackgroundSync(device));

// The scripting interface for the control panel and e2e/support/phone.js.
window.phone = {
  ...controls,
  device,
  runtime,
  setKeyboardVisible: simulateKeyboard(),
};
window.parent.postMessage('phone-ready', window.location.origin);

createRoot(document.getElementById('root')).render(
  <>
    <App device={device} />
    <SystemBars controls={controls} />
  </>,
);
