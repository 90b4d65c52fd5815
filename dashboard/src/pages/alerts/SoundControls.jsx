import {Volume2, VolumeOff} from 'lucide-react';
import {useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Checkbox} from '../../components/fields/Checkbox';
import {Row} from '../../components/Layout';
import {useStoredValue} from '../../hooks/useStoredValue';
import {isSoundBlocked, playAlertSound} from '../../services/alertSound';
import {storedAlertSound} from '../../services/storedValues';

const activationEventTypes = ['click', 'keyup'];

function subscribeToActivation(listener) {
  const controller = new AbortController();
  activationEventTypes.forEach(type =>
    window.addEventListener(type, listener, {signal: controller.signal}),
  );
  return () => controller.abort();
}

/** Mutes and tests the alert sound, and warns while the browser blocks it. */
export function SoundControls() {
  const {t} = useTranslation('alerts');
  const isOn = useStoredValue(storedAlertSound) !== 'off';
  const isBlocked = useSyncExternalStore(subscribeToActivation, isSoundBlocked);
  return (
    <Row gap={16}>
      {isOn && isBlocked && (
        <Badge tone="warning" icon={VolumeOff}>
          {t('sound.blocked')}
        </Badge>
      )}
      <Checkbox
        label={t('sound.label')}
        value={isOn}
        onChange={isChecked => storedAlertSound.set(isChecked ? null : 'off')}
      />
      <Button icon={Volume2} onClick={playAlertSound}>
        {t('sound.test')}
      </Button>
    </Row>
  );
}
