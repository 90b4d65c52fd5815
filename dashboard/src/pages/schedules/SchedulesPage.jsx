import {useTranslation} from 'react-i18next';

import {Chips} from '../../components/Chips';
import {useUrlParams} from '../../hooks/useUrlParams';
import {createOptions} from '../../utils/createOptions';
import {ChangeList} from './ChangeList';
import {SlotList} from './SlotList';

/** The collection slots and, on a second tab, their holiday changes. */
export function SchedulesPage() {
  const {t} = useTranslation('schedules');
  const [params, updateParams] = useUrlParams();
  const showsChanges = params.get('tab') === 'changes';
  const tabs = (
    <Chips
      label={t('title')}
      options={createOptions(t, 'tabs', ['slots', 'changes'])}
      value={showsChanges ? 'changes' : 'slots'}
      onChange={tab => updateParams({tab})}
    />
  );
  return showsChanges ? <ChangeList tabs={tabs} /> : <SlotList tabs={tabs} />;
}
