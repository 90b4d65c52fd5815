import {
  Ban,
  CircleCheck,
  CircleX,
  Loader,
  Send,
  Undo2,
  UserCheck,
} from 'lucide-react';
import {useTranslation} from 'react-i18next';

import {Badge} from './Badge';

const appearanceByStatus = {
  submitted: {icon: Send, tone: 'neutral'},
  assigned: {icon: UserCheck, tone: 'info'},
  blocked: {icon: Ban, tone: 'danger'},
  in_progress: {icon: Loader, tone: 'warning'},
  resolved: {icon: CircleCheck, tone: 'success'},
  rejected: {icon: CircleX, tone: 'muted'},
  withdrawn: {icon: Undo2, tone: 'muted'},
};

/** The badge of a report status, or of 'blocked'. */
export function StatusBadge({status}) {
  const {t} = useTranslation();
  return <Badge {...appearanceByStatus[status]}>{t(`status.${status}`)}</Badge>;
}
