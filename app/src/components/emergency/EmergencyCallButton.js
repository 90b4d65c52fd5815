import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useLinks} from '../../hooks/useLinks';
import {selectConfig} from '../../store/citySlice';
import {Button} from '../base';

/** Dials the deployment's emergency number. */
export function EmergencyCallButton({variant = 'secondary'}) {
  const {t} = useTranslation('emergency');
  const {openDialer} = useLinks();
  const {emergencyNumber} = useSelector(selectConfig);

  return (
    <Button
      variant={variant}
      icon="phone"
      label={t('callNumber', {number: emergencyNumber})}
      onPress={() => openDialer(emergencyNumber)}
    />
  );
}
