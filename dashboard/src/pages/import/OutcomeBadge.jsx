import {CirclePlus, CircleX, RefreshCw} from 'lucide-react';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../components/Badge';

const appearanceByOutcome = {
  created: {tone: 'success', icon: CirclePlus},
  updated: {tone: 'info', icon: RefreshCw},
  skipped: {tone: 'danger', icon: CircleX},
};

/** An ImportOutcome, in the color that the preview's map gives it. */
export function OutcomeBadge({outcome}) {
  const {t} = useTranslation('import');
  return (
    <Badge {...appearanceByOutcome[outcome]}>{t(`outcomes.${outcome}`)}</Badge>
  );
}
