import {ShieldCheck, Smartphone} from 'lucide-react';
import {Card, SelectRow, SwitchRow} from './controls';

const languageLabels = {
  en: 'English',
  hi: 'हिन्दी',
  kn: 'ಕನ್ನಡ',
  mr: 'मराठी',
  ta: 'தமிழ்',
  bn: 'বাংলা',
  fr: 'Français (unsupported)',
};

const permissionLabels = {
  location: 'Location',
  camera: 'Camera',
  microphone: 'Microphone',
  notifications: 'Notifications',
};

const statusLabels = {
  granted: 'Granted',
  undetermined: 'Not asked yet',
  denied: 'Denied',
  blocked: 'Blocked',
};

/** The phone's system settings. The app reads the locale and the Maps key at launch. */
export function SystemCard({phone, state, width, onWidthChange}) {
  function restartWith(patch) {
    phone.setState(patch);
    phone.restartApp();
  }

  return (
    <Card icon={Smartphone} title="Phone">
      <SwitchRow
        label="Airplane mode"
        isOn={!state.isOnline}
        onChange={isOn => phone.setState({isOnline: !isOn})}
      />
      <SwitchRow
        label="Maps key"
        isOn={state.isMapAvailable}
        onChange={isMapAvailable => restartWith({isMapAvailable})}
      />
      <SelectRow
        label="Device language"
        value={state.languageCode}
        options={languageLabels}
        onChange={languageCode => restartWith({languageCode})}
      />
      <SelectRow
        label="Screen"
        value={width}
        options={{320: '320 × 640', 390: '390 × 844'}}
        onChange={value => onWidthChange(Number(value))}
      />
    </Card>
  );
}

/** The status of each permission. */
export function PermissionsCard({phone, state}) {
  return (
    <Card icon={ShieldCheck} title="Permissions">
      {Object.entries(permissionLabels).map(([name, label]) => (
        <SelectRow
          key={name}
          label={label}
          value={state.permissions[name]}
          options={statusLabels}
          onChange={status => phone.setState({permissions: {[name]: status}})}
        />
      ))}
    </Card>
  );
}
