import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../hooks/useDevice';
import {useFormat} from '../../hooks/useFormat';
import {getRegionAround} from '../../utils/mapRegion';
import {maxPinDistanceMeters} from '../../utils/reportDraft';
import {Button, Notice, PermissionNotice} from '../base';
import {LocationCard} from '../map/LocationCard';
import {PinMap} from '../map/PinMap';
import {LocatingRings} from './LocatingRings';

const mapMarginMeters = 170;

function ChosenLocation({
  location: {pin, fix, isManual, areaName},
  address,
  icon,
  onEdit,
}) {
  const {t} = useTranslation('newReport');
  const {formatDistance} = useFormat();
  const {map} = useDevice();
  // With a fix, the pin moves only on a map. Without one, the area list can change it.
  const isEditable = map.isAvailable || !fix;

  return (
    <LocationCard
      title={
        address ??
        areaName ??
        t(isManual ? 'location.chosen' : 'location.current')
      }
      subtitle={
        isManual
          ? t('location.placedByYou')
          : t('location.accuracy', {distance: formatDistance(fix.accuracyM)})
      }
      action={
        isEditable && {
          label: t(fix ? 'location.movePin' : 'location.change'),
          onPress: onEdit,
        }
      }>
      <PinMap
        height={104}
        region={getRegionAround([pin], mapMarginMeters)}
        pin={pin}
        icon={icon}
        userPosition={fix}
        circle={
          fix && {lat: fix.lat, lon: fix.lon, radiusM: maxPinDistanceMeters}
        }
      />
    </LocationCard>
  );
}

/**
 * Where the report is, or why that is not known yet and how to choose a point.
 *
 * @param {{draftLocation: object, icon?: string}} props `draftLocation` is the result of `useDraftLocation`.
 */
export function DraftLocation({
  draftLocation: {status, location, address, retry},
  icon,
}) {
  const {t} = useTranslation('newReport');
  const navigation = useNavigation();
  const openPicker = () => navigation.navigate('PickLocation');

  if (status === 'located') {
    return (
      <ChosenLocation
        location={location}
        address={address}
        icon={icon}
        onEdit={openPicker}
      />
    );
  }
  if (status === 'locating') {
    return (
      <LocationCard title={t('location.locating')}>
        <LocatingRings />
      </LocationCard>
    );
  }
  return (
    <>
      <Button
        variant="secondary"
        icon="map-pin"
        label={t('location.choose')}
        onPress={openPicker}
      />
      {status === 'denied' ? (
        <PermissionNotice
          permission="location"
          title={t('location.deniedTitle')}
          message={t('location.deniedMessage')}
        />
      ) : (
        <Notice
          tone="warning"
          icon="map-pin-off"
          title={t('location.unavailableTitle')}
          message={t('location.unavailableMessage')}
          action={{label: t('actions.retry'), onPress: retry}}
        />
      )}
    </>
  );
}
