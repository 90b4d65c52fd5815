import {spacing} from '@saaf/design-tokens';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {useFormat} from '../../hooks/useFormat';
import {getColor} from '../../styles/theme';
import {Card, Column, Icon, Row, Text} from '../base';

const progressStyle = {name: 'circle-check', color: 'textAccent'};

const actionStyles = {
  submit: progressStyle,
  assign: progressStyle,
  reassign: progressStyle,
  start: progressStyle,
  complete: progressStyle,
  confirm: {name: 'badge-check', color: 'textAccent'},
  block: {name: 'ban', color: 'warning'},
  release: {name: 'clock', color: 'warning'},
  reopen: {name: 'rotate-ccw', color: 'warning'},
  reject: {name: 'circle-x', color: 'textDanger'},
  withdraw: {name: 'undo-2', color: 'textSecondary'},
  move_pin: {name: 'map-pin', color: 'info'},
  merge: {name: 'users', color: 'info'},
};

const Connector = styled.View`
  flex: 1;
  width: 2px;
  background-color: ${getColor('accent')};
`;

const EventText = styled(Column)`
  padding-bottom: ${({$isLast}) => ($isLast ? 0 : spacing.md)}px;
`;

const EventHeading = styled(Row)`
  column-gap: ${spacing.sm}px;
`;

function TimelineEvent({event, title, isLast}) {
  const {t} = useTranslation('tasks');
  const {formatDateTime} = useFormat();
  const details = [
    event.blockReason && t(`blockReasons.${event.blockReason}`),
    // The reason of a rejection has a notice of its own.
    event.action !== 'reject' && event.note,
  ].filter(Boolean);

  return (
    <Row role="listitem" gap="md" align="stretch">
      <Column gap="none" align="center">
        <Icon size={20} {...actionStyles[event.action]} />
        {!isLast && <Connector />}
      </Column>
      <EventText gap="none" isFlexible $isLast={isLast}>
        <EventHeading gap="none" justify="space-between" isWrapping>
          <Text variant="label">{title}</Text>
          <Text variant="caption">{formatDateTime(event.at)}</Text>
        </EventHeading>
        {details.map(detail => (
          <Text key={detail} variant="secondary">
            {detail}
          </Text>
        ))}
      </EventText>
    </Row>
  );
}

/** The history of `report`, newest first. Steps that concern only staff are left out. */
export function ReportTimeline({report}) {
  const {t} = useTranslation('reports');
  const {formatDuration} = useFormat();
  const events = report.timeline
    .filter(event => event.action in actionStyles)
    .reverse();

  function getTitle({action, at}) {
    const elapsedSeconds =
      (Date.parse(at) - Date.parse(report.createdAt)) / 1000;
    return t(`timeline.${action}`, {duration: formatDuration(elapsedSeconds)});
  }

  return (
    <Card role="list" aria-label={t('timelineLabel')}>
      {events.map((event, index) => (
        <TimelineEvent
          key={event.id}
          event={event}
          title={getTitle(event)}
          isLast={index === events.length - 1}
        />
      ))}
    </Card>
  );
}
