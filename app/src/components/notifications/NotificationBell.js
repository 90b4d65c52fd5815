import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {useGetUnreadCountQuery} from '../../store/notificationsApi';
import {getColor} from '../../styles/theme';
import {IconButton} from '../base';

const UnreadDot = styled.View`
  position: absolute;
  top: 8px;
  right: 9px;
  width: 13px;
  height: 13px;
  border-radius: 7px;
  border-width: 2px;
  border-color: ${getColor('surface')};
  background-color: ${getColor('accent')};
`;

/** A header button that opens the notification list, with a dot while some are unread. */
export function NotificationBell() {
  const {t} = useTranslation('notifications');
  const navigation = useNavigation();
  const {data: count = 0} = useGetUnreadCountQuery();

  return (
    <IconButton
      icon="bell"
      label={count > 0 ? t('unreadLabel', {count}) : t('title')}
      isFilled
      onPress={() => navigation.navigate('Notifications')}>
      {count > 0 && <UnreadDot />}
    </IconButton>
  );
}
