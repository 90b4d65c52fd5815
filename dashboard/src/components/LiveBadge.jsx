import {CircleCheck, WifiOff} from 'lucide-react';
import {useTranslation} from 'react-i18next';

import {useIsLive} from '../hooks/useIsLive';
import {Badge} from './Badge';

/** Says whether the page is receiving live updates. */
export function LiveBadge() {
  const {t} = useTranslation();
  const isLive = useIsLive();
  return (
    <Badge
      role="status"
      tone={isLive ? 'success' : 'warning'}
      icon={isLive ? CircleCheck : WifiOff}>
      {t(isLive ? 'live.connected' : 'live.connecting')}
    </Badge>
  );
}
