import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {useIsCompact} from '../../hooks/useIsCompact';
import {Card, Column, Icon, IconTile, Row, Text} from '../base';
import {CleanlinessBadge} from './CleanlinessBadge';
import {featureIcons, typeIcons} from './facilityStyles';

/** One facility in a list. `onOpen` is called with the facility. */
export const FacilityRow = memo(function FacilityRowContent({
  facility,
  onOpen,
}) {
  const {t} = useTranslation('facilities');
  const {formatDistance} = useFormat();
  const isCompact = useIsCompact();
  const {name, type, hours, distanceMeters, cleanlinessStatus, accessibility} =
    facility;

  return (
    <Card padding="md" onPress={() => onOpen(facility)}>
      <Row gap="md">
        {isCompact ? (
          <Icon name={typeIcons[type]} />
        ) : (
          <IconTile name={typeIcons[type]} />
        )}
        <Column gap="xs" isFlexible>
          <Row align="baseline">
            <Text variant="bodyStrong" isFlexible numberOfLines={3}>
              {name}
            </Text>
            {distanceMeters !== undefined && (
              <Text variant="label">{formatDistance(distanceMeters)}</Text>
            )}
          </Row>
          <Text variant="caption" numberOfLines={2}>
            {[t(`types.${type}`), hours].filter(Boolean).join(' · ')}
          </Text>
          <Row justify="space-between" gap="xs" isWrapping>
            <CleanlinessBadge status={cleanlinessStatus} />
            <Row gap="xs">
              {accessibility.map(feature => (
                <Icon
                  key={feature}
                  name={featureIcons[feature]}
                  label={t(`features.${feature}`)}
                  size={18}
                  color="info"
                />
              ))}
            </Row>
          </Row>
        </Column>
      </Row>
    </Card>
  );
});
