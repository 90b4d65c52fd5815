import {spacing} from '@saaf/design-tokens';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  CachedList,
  EmptyState,
  Notice,
  PermissionNotice,
  Screen,
} from '../../components/base';
import {FacilityFilters} from '../../components/facilities/FacilityFilters';
import {FacilityMap} from '../../components/facilities/FacilityMap';
import {FacilityRow} from '../../components/facilities/FacilityRow';
import {ViewSwitch} from '../../components/facilities/ViewSwitch';
import {useApproximatePosition} from '../../hooks/useApproximatePosition';
import {useDevice} from '../../hooks/useDevice';
import {useNearbyQuery} from '../../hooks/useNearbyQuery';
import {facilitiesApi} from '../../store/facilitiesApi';

const styles = StyleSheet.create({
  mapArea: {flex: 1, marginTop: spacing.sm},
  listArea: {flex: 1, paddingTop: spacing.sm},
});

function NoFacilities({filters, onClearFilters}) {
  const {t} = useTranslation('facilities');

  return filters.type || filters.wheelchair ? (
    <EmptyState
      icon="search"
      title={t('noMatchTitle')}
      message={t('noMatchMessage')}
      action={{
        label: t('clearFilters'),
        variant: 'secondary',
        onPress: onClearFilters,
      }}
    />
  ) : (
    <EmptyState
      icon="map-pin"
      title={t('emptyTitle')}
      message={t('emptyMessage')}
    />
  );
}

/** Nearby facilities on a map and in a list; by name if the position is unknown. */
export function FacilitiesScreen({navigation}) {
  const {t} = useTranslation('facilities');
  const {map} = useDevice();
  const [chosenView, setChosenView] = useState(null);
  const [filters, setFilters] = useState({});
  const {status, position, refresh} = useApproximatePosition();
  const {query, items} = useNearbyQuery(
    facilitiesApi.endpoints.listFacilities,
    filters,
    position,
  );
  // Without a position the map has no useful center, and the list is sorted by name.
  const view = chosenView ?? (status === 'denied' ? 'list' : 'map');
  const mapCenter = position ?? items[0];
  const openFacility = useCallback(
    facility =>
      navigation.navigate('FacilityDetail', {
        facilityId: facility.id,
        summary: facility,
      }),
    [navigation],
  );

  const locationNotice =
    status === 'unavailable' ? (
      <Notice
        tone="warning"
        icon="map-pin-off"
        message={t(position ? 'locationOutdated' : 'locationUnavailable')}
        action={{label: t('actions.retry'), onPress: () => refresh()}}
      />
    ) : (
      <PermissionNotice permission="location" message={t('locationDenied')} />
    );

  return (
    <Screen
      title={t('title')}
      headerRight={
        map.isAvailable && <ViewSwitch view={view} onChange={setChosenView} />
      }
      isScrollable={false}
      isPadded={false}>
      <FacilityFilters filters={filters} onChange={setFilters} />
      {map.isAvailable && view === 'map' && mapCenter && (
        <View style={styles.mapArea}>
          <FacilityMap
            initialCenter={mapCenter}
            position={position}
            filters={filters}
            listedFacilities={items}
            onOpen={openFacility}
          />
        </View>
      )}
      <View style={styles.listArea}>
        <CachedList
          query={query}
          items={items}
          header={locationNotice}
          renderItem={({item}) => (
            <FacilityRow facility={item} onOpen={openFacility} />
          )}
          empty={
            <NoFacilities
              filters={filters}
              onClearFilters={() => setFilters({})}
            />
          }
        />
      </View>
    </Screen>
  );
}
