import {useNavigation} from '@react-navigation/native';
import {sizes} from '@saaf/design-tokens';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {useFormat} from '../../hooks/useFormat';
import {useShifts} from '../../hooks/useShifts';
import {Badge, Touchable} from '../base';

const Target = styled(Touchable)`
  flex-shrink: 1;
  min-height: ${sizes.touchTarget}px;
  justify-content: center;
`;

/** Says whether the worker is on shift, and opens the Shift tab. */
export function ShiftBadge() {
  const {t} = useTranslation('shifts');
  const {formatTime} = useFormat();
  const navigation = useNavigation();
  const {query, openShift} = useShifts();

  if (!openShift && !query.currentData) {
    return null;
  }
  return (
    <Target onPress={() => navigation.navigate('ShiftTab')}>
      {openShift ? (
        <Badge
          label={t('onShiftSince', {time: formatTime(openShift.startAt)})}
          icon="circle-check"
          tone="accent"
        />
      ) : (
        <Badge label={t('offShift')} icon="clock" />
      )}
    </Target>
  );
}
