import {sizes, spacing} from '@saaf/design-tokens';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {ListGroup, Row, Text} from '../base';

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});

function DetailRow({label, value}) {
  return (
    <Row accessible gap="lg" style={styles.row}>
      <Text variant="secondary">{label}</Text>
      <Text variant="label" align="right" isFlexible>
        {value}
      </Text>
    </Row>
  );
}

function getLocationKind(position) {
  if (position?.lat === undefined) {
    return 'unknown';
  }
  return position.isApproximate ? 'approximate' : 'exact';
}

/** The sent time, the channel and the quality of the position of an alert. */
export function AlertDetails({sentAt, channel, position}) {
  const {t} = useTranslation('emergency');
  const {formatDateTime} = useFormat();

  return (
    <ListGroup>
      {sentAt && (
        <DetailRow label={t('details.sentAt')} value={formatDateTime(sentAt)} />
      )}
      <DetailRow
        label={t('details.channel')}
        value={channel ? t(`channels.${channel}`) : t('details.notSent')}
      />
      <DetailRow
        label={t('details.location')}
        value={t(`locations.${getLocationKind(position)}`)}
      />
    </ListGroup>
  );
}
