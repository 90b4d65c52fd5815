import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {Card, Column, Icon, Row, Text} from '../base';

/** How long `openShift` has lasted at `nowMs`, or that the worker is off shift. */
export function ShiftStatusCard({openShift, nowMs}) {
  const {t} = useTranslation('shifts');
  const {formatTime, formatDuration} = useFormat();

  if (!openShift) {
    return (
      <Card>
        <Column>
          <Row>
            <Icon name="clock" color="textSecondary" />
            <Text variant="subheading">{t('offShift')}</Text>
          </Row>
          <Text variant="secondary">{t('locationNote')}</Text>
        </Column>
      </Card>
    );
  }
  return (
    <Card tone="selected">
      <Row gap="lg">
        <Column gap="xs" isFlexible>
          <Text variant="secondary" color="textPrimary">
            {t('onShiftSince', {time: formatTime(openShift.startAt)})}
          </Text>
          <Text variant="title">
            {formatDuration((nowMs - Date.parse(openShift.startAt)) / 1000)}
          </Text>
        </Column>
        <Icon name="timer" size={36} color="textAccent" />
      </Row>
    </Card>
  );
}
