import {useTranslation} from 'react-i18next';

import {Chips} from '../../components/Chips';
import {useUrlChoice} from '../../hooks/useUrlParams';
import {createOptions} from '../../utils/createOptions';
import {ChangeList} from './ChangeList';
import {SlotList} from './SlotList';

const tabNames = ['slots', 'changes'];

/** The collection slots and, on a second tab, their holiday changes. */
export function SchedulesPage() {
  const {t} = useTranslation('schedules');
  const [tab, setTab] = useUrlChoice('tab', tabNames);
  const tabs = (
    <Chips
      label={t('shell:pages.schedules')}
      options={createOptions(t, 'tabs', tabNames)}
      value={tab}
      onChange={setTab}
    />
  );
  return tab === 'changes' ? (
    <ChangeList tabs={tabs} />
  ) : (
    <SlotList tabs={tabs} />
  );
}
