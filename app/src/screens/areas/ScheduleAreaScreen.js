import {useTranslation} from 'react-i18next';
import {AreaList} from '../../components/areas/AreaList';
import {Screen} from '../../components/base';

/** Chooses the area that Schedule shows, without changing the home area. */
export function ScheduleAreaScreen({navigation, route}) {
  const {t} = useTranslation('areas');

  return (
    <Screen title={t('browseTitle')} isScrollable={false} isPadded={false}>
      <AreaList
        selectedAreaId={route.params.areaId}
        onSelect={area => navigation.popTo('Schedule', {areaId: area.id})}
      />
    </Screen>
  );
}
