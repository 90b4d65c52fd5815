import {Clock, ClockAlert} from 'lucide-react';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../components/Badge';
import {MutedText} from '../../components/Layout';
import {useFormatters} from '../../hooks/useFormatters';
import {useNow} from '../../hooks/useNow';
import {getServiceLevel} from './reportState';

/** The time that a report has left, is overdue, or took. */
export function ServiceLevel({report}) {
  const {t} = useTranslation('complaints');
  const {formatRoundedDuration} = useFormatters();
  const serviceLevel = getServiceLevel(report, useNow());
  const duration = formatRoundedDuration(serviceLevel?.seconds);

  switch (serviceLevel?.state) {
    case 'overdue':
      return (
        <Badge tone="danger" icon={ClockAlert}>
          {t('sla.overdue', {duration})}
        </Badge>
      );
    case 'dueSoon':
      return (
        <Badge tone="warning" icon={Clock}>
          {t('sla.due', {duration})}
        </Badge>
      );
    case undefined:
      return null;
    default:
      return (
        <MutedText>{t(`sla.${serviceLevel.state}`, {duration})}</MutedText>
      );
  }
}
