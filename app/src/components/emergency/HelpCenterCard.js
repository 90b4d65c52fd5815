import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {useIsCompact} from '../../hooks/useIsCompact';
import {Card, Column, Icon, IconTile, Row, Text} from '../base';

/** A help center with its distance, or its phone number if the distance is unknown. */
export function HelpCenterCard({center, onPress}) {
  const {t} = useTranslation();
  const {formatDistance} = useFormat();
  const isCompact = useIsCompact();
  const {name, phone, distanceMeters} = center;

  return (
    <Card padding="md" onPress={onPress}>
      <Row gap="md">
        {!isCompact && <IconTile name="life-buoy" />}
        <Column gap="none" isFlexible>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="secondary">
            {distanceMeters === undefined
              ? phone
              : t('distanceAway', {distance: formatDistance(distanceMeters)})}
          </Text>
        </Column>
        {onPress && <Icon name="chevron-right" color="textSecondary" />}
      </Row>
    </Card>
  );
}
