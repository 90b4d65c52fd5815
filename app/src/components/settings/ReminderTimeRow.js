import {spacing} from '@saaf/design-tokens';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useFormat} from '../../hooks/useFormat';
import {useIsCompact} from '../../hooks/useIsCompact';
import {changeProfile} from '../../store/sessionThunks';
import {ChoiceTile, ListRow, Row, Sheet, Text} from '../base';

const hours = Array.from({length: 24}, (_, hour) => hour);

const styles = StyleSheet.create({
  tile: {flexBasis: '30%', flexGrow: 1, paddingHorizontal: spacing.xs},
});

/** Shows the reminder hour, and opens a sheet to change it. */
export function ReminderTimeRow() {
  const {t} = useTranslation('me');
  const {formatTimeOfDay} = useFormat();
  const dispatch = useDispatch();
  const {reminderHour} = useCurrentUser();
  const isCompact = useIsCompact();
  const [isChoosing, setIsChoosing] = useState(false);
  const formatHour = hour => formatTimeOfDay(`${hour}:00`);

  function saveHour(hour) {
    dispatch(changeProfile({reminderHour: hour}));
    setIsChoosing(false);
  }

  return (
    <>
      <ListRow
        icon="clock"
        title={t('settings.reminderTime')}
        subtitle={formatHour(reminderHour)}
        onPress={() => setIsChoosing(true)}
      />
      <Sheet
        isVisible={isChoosing}
        title={t('settings.reminderTime')}
        onClose={() => setIsChoosing(false)}>
        <Row role="radiogroup" isWrapping>
          {hours.map(hour => (
            <ChoiceTile
              key={hour}
              label={formatHour(hour)}
              isSelected={hour === reminderHour}
              style={styles.tile}
              onPress={() => saveHour(hour)}>
              <Text
                variant={isCompact ? 'captionStrong' : 'label'}
                align="center">
                {formatHour(hour)}
              </Text>
            </ChoiceTile>
          ))}
        </Row>
      </Sheet>
    </>
  );
}
