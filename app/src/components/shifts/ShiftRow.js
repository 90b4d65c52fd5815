import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {Badge, Card, Column, IconTile, Row, Text} from '../base';
import {UnsentBadge} from '../outbox/UnsentBadge';

/** One shift: its day, both times and its length. */
export function ShiftRow({
  shift: {startAt, endAt, isAutoClosed, isWaiting, completedTaskCount},
}) {
  const {t} = useTranslation('shifts');
  const {formatDay, formatTime, formatDuration} = useFormat();
  const hasBadges = isWaiting || isAutoClosed || completedTaskCount > 0;

  return (
    <Card padding="md">
      <Row gap="md">
        <IconTile
          name={endAt ? 'calendar-days' : 'timer'}
          color={endAt ? 'textPrimary' : 'textAccent'}
        />
        <Column gap="xs" isFlexible>
          <Column gap="none">
            <Row justify="space-between" align="baseline" gap="xs" isWrapping>
              <Text variant="bodyStrong">{formatDay(startAt)}</Text>
              {endAt && (
                <Text variant="label">
                  {formatDuration(
                    (Date.parse(endAt) - Date.parse(startAt)) / 1000,
                  )}
                </Text>
              )}
            </Row>
            <Text variant="secondary">
              {endAt
                ? t('timeRange', {
                    start: formatTime(startAt),
                    end: formatTime(endAt),
                  })
                : t('startedAt', {time: formatTime(startAt)})}
            </Text>
          </Column>
          {hasBadges && (
            <Row gap="xs" isWrapping>
              {isWaiting && <UnsentBadge />}
              {isAutoClosed && (
                <Badge
                  label={t('autoClosed')}
                  icon="clock-alert"
                  tone="warning"
                />
              )}
              {completedTaskCount > 0 && (
                <Badge
                  label={t('tasksDone', {count: completedTaskCount})}
                  icon="circle-check"
                  tone="accent"
                />
              )}
            </Row>
          )}
        </Column>
      </Row>
    </Card>
  );
}
