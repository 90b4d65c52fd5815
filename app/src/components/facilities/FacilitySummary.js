import {spacing} from '@saaf/design-tokens';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {useIsCompact} from '../../hooks/useIsCompact';
import {getDistanceMeters} from '../../utils/geo';
import {
  Badge,
  Card,
  Column,
  IconTile,
  ListGroup,
  ListRow,
  Row,
  Text,
} from '../base';
import {CleanlinessBadge} from './CleanlinessBadge';
import {featureIcons, typeIcons} from './facilityStyles';
import {Stars} from './Stars';

const styles = StyleSheet.create({features: {marginTop: spacing.xs}});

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

function FeatureBadges({features}) {
  const {t} = useTranslation('facilities');

  return (
    <Row gap="xs" isWrapping style={styles.features}>
      {features.map(feature => (
        <Badge
          key={feature}
          tone="info"
          icon={featureIcons[feature]}
          label={t(`features.${feature}`)}
        />
      ))}
    </Row>
  );
}

/** A facility's name, distance from `position`, rating, hours and accessibility. */
export function FacilitySummary({facility, position}) {
  const {t} = useTranslation('facilities');
  const {formatDistance} = useFormat();
  const isCompact = useIsCompact();
  const {name, type, zoneName, hours, accessibility} = facility;
  const distanceText =
    position &&
    t('distanceAway', {
      distance: formatDistance(getDistanceMeters(position, facility)),
    });

  return (
    <>
      <Row gap="md">
        {!isCompact && <IconTile name={typeIcons[type]} size={56} />}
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
        <ListRow
          icon="accessibility"
          title={t('detail.accessibility')}
          subtitle={
            accessibility.length > 0 ? (
              <FeatureBadges features={accessibility} />
            ) : (
              t('detail.noFeatures')
            )
          }
        />
      </ListGroup>
    </>
  );
}
