import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {Card, Column, Icon, Row, Text} from '../base';

/** How long `openShift` has lasted at `nowMs`, or that the worker is off shift. */
export function ShiftStatusCard({openShift, nowMs}) {
  const {t} = useTranslation('shifts');
  const {formatTime, formatDuration} = useFormat();

  return (
    <Card tone={openShift ? 'selected' : 'default'}>
      <Row gap="lg">
        {openShift ? (
          <Column gap="xs" isFlexible>
            <Text variant="secondary" color="textPrimary">
              {t('onShiftSince', {time: formatTime(openShift.startAt)})}
            </Text>
            <Text variant="title">
              {formatDuration((nowMs - Date.parse(openShift.startAt)) / 1000)}
            </Text>
          </Column>
        ) : (
          <Column gap="xs" isFlexible>
            <Text variant="heading">{t('offShift')}</Text>
            <Text variant="secondary">{t('locationNote')}</Text>
          </Column>
        )}
        <Icon
          name={openShift ? 'timer' : 'clock'}
          size={36}
          color={openShift ? 'textAccent' : 'textSecondary'}
        />
      </Row>
    </Card>
  );
}
