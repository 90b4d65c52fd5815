import {useTranslation} from 'react-i18next';
import {
  Button,
  ButtonPair,
  Card,
  EmptyState,
  Notice,
  QueryView,
  Screen,
  SkeletonList,
  Text,
} from '../../components/base';
import {FacilityComments} from '../../components/facilities/FacilityComments';
import {typeIcons} from '../../components/facilities/facilityStyles';
import {FacilitySummary} from '../../components/facilities/FacilitySummary';
import {PinMap} from '../../components/map/PinMap';
import {useApproximatePosition} from '../../hooks/useApproximatePosition';
import {useDevice} from '../../hooks/useDevice';
import {useHasWaitingRating} from '../../hooks/useHasWaitingRating';
import {useLinks} from '../../hooks/useLinks';
import {useGetFacilityQuery} from '../../store/facilitiesApi';
import {getRegionAround} from '../../utils/mapRegion';

const mapHeight = 140;
const mapMarginMeters = 250;

/** One facility. `route.params.summary`, its list item, is shown until the details arrive. */
export function FacilityDetailScreen({navigation, route}) {
  const {facilityId, summary} = route.params;
  const {t} = useTranslation('facilities');
  const {map} = useDevice();
  const {openDirections} = useLinks();
  const {position} = useApproximatePosition({shouldPrompt: false});
  const hasWaitingRating = useHasWaitingRating(facilityId);
  const query = useGetFacilityQuery(facilityId);
  const facility = query.currentData ?? summary;

  if (query.error?.status === 404) {
    return (
      <Screen title={t('detail.title')}>
        <EmptyState
          icon="map-pin-off"
          tone="warning"
          title={t('errors:codes.facility_removed')}
          action={{
            label: t('actions.back'),
            variant: 'secondary',
            onPress: () => navigation.goBack(),
          }}
        />
      </Screen>
    );
  }

  const actions = facility && (
    <ButtonPair
      secondary={
        <Button
          variant="secondary"
          icon="star"
          label={t('detail.rate')}
          onPress={() =>
            navigation.navigate('RateFacility', {
              facilityId,
              facilityName: facility.name,
            })
          }
        />
      }
      primary={
        <Button
          icon="navigation"
          label={t('actions.directions')}
          onPress={() => openDirections(facility)}
        />
      }
    />
  );

  return (
    <Screen
      title={facility ? t(`types.${facility.type}`) : t('detail.title')}
      footer={actions}
      onRefresh={query.refetch}>
      {hasWaitingRating && (
        <Notice tone="warning" icon="cloud-off" message={t('rating.waiting')} />
      )}
      {facility && map.isAvailable && (
        <Card padding="none" aria-hidden>
          <PinMap
            region={getRegionAround([facility], mapMarginMeters)}
            pin={facility}
            icon={typeIcons[facility.type]}
            height={mapHeight}
            userPosition={position ?? undefined}
          />
        </Card>
      )}
      {facility && <FacilitySummary facility={facility} position={position} />}
      <QueryView query={query} skeleton={<SkeletonList rowCount={2} />}>
        {({comments, source}) => (
          <>
            <FacilityComments facilityId={facilityId} comments={comments} />
            {source && (
              <Text variant="caption" align="center">
                {t('source', {title: source.title, issuer: source.issuer})}
              </Text>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
