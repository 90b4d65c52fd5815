import {radii, sizes} from '@saaf/design-tokens';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {useFormat} from '../../hooks/useFormat';
import {listWasteTypes, wasteTypeStyles} from '../../utils/schedule';
import {Card, Column, Row, Text, Touchable} from '../base';

const daysPerWeek = 7;
// Rounded down, since seven exact sevenths can overflow the row and wrap.
const cellWidthPercent = 14.28;
const maxFontScale = 1.2;

const Cell = styled(Touchable)`
  width: ${cellWidthPercent}%;
  min-height: ${sizes.touchTarget}px;
  align-items: center;
  justify-content: center;
  gap: 2px;
  border-radius: ${radii.thumbnail}px;
  border-width: 1px;
  border-color: ${({theme, $isSelected}) => ($isSelected ? theme.colors.accent : 'transparent')};
  background-color: ${({theme, $isSelected}) => ($isSelected ? theme.colors.surfaceSelected : 'transparent')};
`;

const Dots = styled.View`
  height: 6px;
  flex-direction: row;
  gap: 2px;
`;

const Dot = styled.View`
  width: 6px;
  border-radius: 3px;
  background-color: ${({theme, $color}) => theme.colors[$color]};
`;

function DayCell({day, isSelected, onPress}) {
  const {t} = useTranslation('schedule');
  const {formatDate} = useFormat();
  const wasteTypes = listWasteTypes(day.collections);
  const summary =
    wasteTypes.map(type => t(`wasteTypes.${type}`)).join(', ') ||
    t('noCollection');

  return (
    <Cell
      role="radio"
      aria-label={`${formatDate(day.date)}: ${summary}`}
      aria-checked={isSelected}
      $isSelected={isSelected}
      onPress={onPress}>
      <Text
        variant="bodyStrong"
        color={wasteTypes.length > 0 ? 'textPrimary' : 'textSecondary'}
        maxFontSizeMultiplier={maxFontScale}>
        {Number(day.date.slice(-2))}
      </Text>
      <Dots>
        {wasteTypes.map(type => (
          <Dot key={type} $color={wasteTypeStyles[type].color} />
        ))}
      </Dots>
    </Cell>
  );
}

/** The days from today in rows of a week, with a dot per waste type. */
export function CalendarGrid({days, selectedDate, onSelect}) {
  const {t} = useTranslation('format');
  const weekdays = Array.from(
    {length: daysPerWeek},
    (_, index) => (days[0].weekday + index) % daysPerWeek,
  );

  return (
    <Card padding="sm">
      <Column gap="xs">
        <Row gap="none" aria-hidden>
          {weekdays.map(weekday => (
            <Text
              key={weekday}
              variant="caption"
              align="center"
              isFlexible
              maxFontSizeMultiplier={maxFontScale}>
              {t(`weekdayInitials.${weekday}`)}
            </Text>
          ))}
        </Row>
        <Row role="radiogroup" gap="none" isWrapping>
          {days.map(day => (
            <DayCell
              key={day.date}
              day={day}
              isSelected={day.date === selectedDate}
              onPress={() => onSelect(day.date)}
            />
          ))}
        </Row>
      </Column>
    </Card>
  );
}
