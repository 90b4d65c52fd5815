import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {AreaList} from '../../components/areas/AreaList';
import {Screen} from '../../components/base';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {changeProfile} from '../../store/sessionThunks';

/** Chooses the user's home area. */
export function HomeAreaScreen({navigation}) {
  const {t} = useTranslation('areas');
  const dispatch = useDispatch();
  const {homeAreaId} = useCurrentUser();

  function saveArea(area) {
    dispatch(changeProfile({homeAreaId: area.id}));
    navigation.goBack();
  }

  return (
    <Screen title={t('title')} isScrollable={false} isPadded={false}>
      <AreaList selectedAreaId={homeAreaId} onSelect={saveArea} />
    </Screen>
  );
}
