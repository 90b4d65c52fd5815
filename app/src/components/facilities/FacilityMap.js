import {skipToken} from '@reduxjs/toolkit/query';
import {spacing} from '@saaf/design-tokens';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTheme} from 'styled-components/native';
import {useDevice} from '../../hooks/useDevice';
import {useGetFacilityMapQuery} from '../../store/facilitiesApi';
import {getDistanceMeters} from '../../utils/geo';
import {
  getClusterRegion,
  getNeighborhoodRegion,
  getRegionBounds,
} from '../../utils/mapViewport';
import {mergeOverlappingMarkers} from '../../utils/markerClusters';
import {IconButton, MapPin} from '../base';
import {ClusterMarker} from './ClusterMarker';
import {statusStyles, typeIcons} from './facilityStyles';

const minRecenterDistanceMeters = 200;

const styles = StyleSheet.create({
  map: {flex: 1},
  locateButton: {position: 'absolute', right: spacing.md, bottom: spacing.md},
});

function createFacilityMarker(facility, t, onOpen) {
  const {id, lat, lon, name, type, cleanlinessStatus} = facility;
  return {
    id,
    lat,
    lon,
    version: cleanlinessStatus,
    accessibilityLabel: [
      name,
      t(`types.${type}`),
      t(`statuses.${cleanlinessStatus}`),
    ].join(', '),
    view: (
      <MapPin
        icon={typeIcons[type]}
        color={statusStyles[cleanlinessStatus].pinColor}
      />
    ),
    onPress: () => onOpen(facility),
  };
}

function createClusterMarker(cluster, t, showRegion) {
  const {id, lat, lon, count} = cluster;
  return {
    id,
    lat,
    lon,
    version: count,
    accessibilityLabel: t('cluster', {count}),
    view: <ClusterMarker count={count} />,
    onPress: () => showRegion(getClusterRegion(cluster)),
  };
}

/**
 * The facilities in the viewport, clustered by the server so that their number does not matter.
 * While that request fails, the map shows `listedFacilities`.
 */
export function FacilityMap({
  initialCenter,
  position,
  filters,
  listedFacilities,
  onOpen,
}) {
  const {t} = useTranslation('facilities');
  const {isHighContrast} = useTheme();
  const {MapView} = useDevice().map;
  const mapRef = useRef(null);
  const lastCenter = useRef(initialCenter);
  const {width} = useWindowDimensions();
  const [region, setRegion] = useState(null);
  const {data, isError} = useGetFacilityMapQuery(
    region ? {filters, bounds: getRegionBounds(region)} : skipToken,
  );
  const {facilities, clusters} = isError
    ? {facilities: listedFacilities, clusters: []}
    : (data ?? {facilities: [], clusters: []});
  const markers = region
    ? mergeOverlappingMarkers([...clusters, ...facilities], region, width)
    : [];
  const showRegion = newRegion => mapRef.current.animateToRegion(newRegion);

  useEffect(() => {
    if (
      position &&
      getDistanceMeters(position, lastCenter.current) >
        minRecenterDistanceMeters
    ) {
      lastCenter.current = position;
      mapRef.current.animateToRegion(getNeighborhoodRegion(position));
    }
  }, [position]);

  return (
    <View style={styles.map}>
      <MapView
        ref={mapRef}
        style={styles.map}
        accessibilityLabel={t('mapLabel')}
        initialRegion={getNeighborhoodRegion(initialCenter)}
        isHighContrast={isHighContrast}
        userPosition={position ?? undefined}
        markers={markers.map(marker =>
          marker.count
            ? createClusterMarker(marker, t, showRegion)
            : createFacilityMarker(marker, t, onOpen),
        )}
        onRegionChange={setRegion}
      />
      {position && (
        <IconButton
          icon="locate-fixed"
          label={t('showMyLocation')}
          isFilled
          style={styles.locateButton}
          onPress={() => showRegion(getNeighborhoodRegion(position))}
        />
      )}
    </View>
  );
}
