import {Biohazard, Leaf, Recycle, Trash2} from 'lucide-react';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../components/Badge';

const appearanceByWasteType = {
  wet: {icon: Leaf, tone: 'success'},
  dry: {icon: Recycle, tone: 'info'},
  mixed: {icon: Trash2, tone: 'warning'},
  hazardous: {icon: Biohazard, tone: 'danger'},
};

/** A waste type as icon, word and color. */
export function WasteBadge({wasteType}) {
  const {t} = useTranslation('schedules');
  return (
    <Badge {...appearanceByWasteType[wasteType]}>
      {t(`wasteTypes.${wasteType}`)}
    </Badge>
  );
}
