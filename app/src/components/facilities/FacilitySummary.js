import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {getDistanceMeters} from '../../utils/geo';
import {Card, Column, IconTile, ListGroup, ListRow, Row, Text} from '../base';
import {CleanlinessBadge} from './CleanlinessBadge';
import {featureIcons, typeIcons} from './facilityStyles';
import {Stars} from './Stars';

function RatingSummary({
  facility: {avgRating, ratingCount, cleanlinessStatus},
}) {
  const {t} = useTranslation('facilities');

  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <Row gap="md">
          {ratingCount > 0 && (
            <Text variant="title">{avgRating.toFixed(1)}</Text>
          )}
          <Column gap="xs">
            <Stars value={avgRating} />
            <Text variant="caption">
              {ratingCount > 0
                ? t('detail.ratingCount', {count: ratingCount})
                : t('detail.noRatings')}
            </Text>
          </Column>
        </Row>
        <Column>
          <CleanlinessBadge status={cleanlinessStatus} />
        </Column>
      </Row>
    </Card>
  );
}

/** A facility's name, distance from `position`, rating, hours and accessibility. */
export function FacilitySummary({facility, position}) {
  const {t} = useTranslation('facilities');
  const {formatDistance} = useFormat();
  const {name, type, zoneName, hours, accessibility} = facility;
  const distanceText =
    position &&
    t('distanceAway', {
      distance: formatDistance(getDistanceMeters(position, facility)),
    });

  return (
    <>
      <Row gap="md">
        <IconTile name={typeIcons[type]} size={56} />
        <Column gap="none" isFlexible>
          <Text role="heading" variant="heading">
            {name}
          </Text>
          <Text variant="secondary">
            {[distanceText, zoneName].filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </Row>
      <RatingSummary facility={facility} />
      <ListGroup>
        <ListRow
          icon="clock"
          title={t('detail.hours')}
          subtitle={hours || t('detail.hoursUnknown')}
        />
        {accessibility.map(feature => (
          <ListRow
            key={feature}
            icon={featureIcons[feature]}
            iconColor="info"
            title={t(`features.${feature}`)}
          />
        ))}
        {accessibility.length === 0 && (
          <ListRow
            icon="accessibility"
            title={t('detail.accessibility')}
            subtitle={t('detail.noFeatures')}
          />
        )}
      </ListGroup>
    </>
  );
}
