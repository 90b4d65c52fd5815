import {useTranslation} from 'react-i18next';
import {useDevice} from '../../hooks/useDevice';
import {useErrorText} from '../../hooks/useErrorText';
import {useFormat} from '../../hooks/useFormat';
import {useIsCompact} from '../../hooks/useIsCompact';
import {categoryIcons} from '../../utils/reports';
import {Card, Column, Row, Text} from '../base';
import {Thumbnail} from '../media/Thumbnail';
import {RefusedItemActions} from './RefusedItemActions';
import {UnsentBadge} from './UnsentBadge';

const kindIcons = {rating: 'star', shift: 'clock'};

function getTitle({kind, payload}, t) {
  const titleKey = payload.action
    ? `items.${kind}.${payload.action}`
    : `items.${kind}`;
  const subject = payload.category
    ? t(`categories.${payload.category}`)
    : payload.facilityName;
  return t(titleKey, {subject});
}

/** An unsent `item` of any kind. A refused one has its reason and its actions. */
export function OutboxItemCard({item}) {
  const {t} = useTranslation('outbox');
  const {files} = useDevice();
  const {formatDateTime} = useFormat();
  const {getErrorText} = useErrorText();
  const isCompact = useIsCompact();
  const badge = <UnsentBadge isRefused={Boolean(item.error)} />;
  const photo = item.photos?.[0];

  return (
    <Card padding="md">
      <Column gap="md">
        <Row gap="md">
          <Thumbnail
            uri={photo && files.getUri(photo)}
            fallbackIcon={
              kindIcons[item.kind] ?? categoryIcons[item.payload.category]
            }
          />
          <Column gap="xs" isFlexible>
            <Text variant="bodyStrong">{getTitle(item, t)}</Text>
            <Text variant="caption">{formatDateTime(item.capturedAt)}</Text>
            {!isCompact && badge}
          </Column>
        </Row>
        {isCompact && badge}
        {item.error && (
          <>
            <Text variant="secondary" color="textDanger">
              {getErrorText(item.error)}
            </Text>
            <RefusedItemActions item={item} />
          </>
        )}
      </Column>
    </Card>
  );
}
