import {useTranslation} from 'react-i18next';
import {Badge} from '../base';
import {statusStyles} from './facilityStyles';

/** A facility's cleanliness `status`. */
export function CleanlinessBadge({status}) {
  const {t} = useTranslation('facilities');
  const {icon, tone} = statusStyles[status];

  return <Badge icon={icon} tone={tone} label={t(`statuses.${status}`)} />;
}
