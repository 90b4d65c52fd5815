import {useTranslation} from 'react-i18next';

import {Chips} from '../../components/Chips';
import {useUrlParams} from '../../hooks/useUrlParams';
import {createOptions} from '../../utils/createOptions';
import {AreaList} from './AreaList';
import {ZoneList} from './ZoneList';

const tabNames = ['zones', 'areas'];

/** The zones and, on a second tab, their areas. */
export function ZonesPage() {
  const {t} = useTranslation('zones');
  const [params, updateParams] = useUrlParams();
  const tabName = params.get('tab') === 'areas' ? 'areas' : 'zones';
  const List = tabName === 'areas' ? AreaList : ZoneList;

  return (
    <List
      tabs={
        <Chips
          label={t('tabs.label')}
          options={createOptions(t, 'tabs', tabNames)}
          value={tabName}
          onChange={tab => updateParams({tab, search: null, zoneId: null})}
        />
      }
    />
  );
}
