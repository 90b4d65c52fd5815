import {CheckCheck, MapPinOff, SearchX} from 'lucide-react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {useSession} from '../../hooks/useSession';

/** Explains why the table is empty: no zones, the filters, or an empty queue. */
export function ComplaintsEmptyState({complaintFilter}) {
  const {t} = useTranslation('complaints');
  const {user, isAdmin} = useSession();
  const getText = key => ({
    title: t(`empty.${key}.title`),
    description: t(`empty.${key}.description`),
  });

  if (!isAdmin && user.zoneIds.length === 0) {
    return <EmptyState icon={MapPinOff} {...getText('noZones')} />;
  }
  if (complaintFilter.isFiltered) {
    return (
      <EmptyState
        icon={SearchX}
        {...getText('filtered')}
        action={
          <Button onClick={complaintFilter.clearFilter}>
            {t('clearFilters')}
          </Button>
        }
      />
    );
  }
  return <EmptyState icon={CheckCheck} {...getText(complaintFilter.queue)} />;
}
