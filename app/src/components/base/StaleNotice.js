import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {useIsOnline} from '../../hooks/useIsOnline';
import {Icon} from './Icon';
import {Row} from './layout';
import {Text} from './Text';

/** Gives the age of the cached data of an RTK `query` that cannot be refreshed. */
export function StaleNotice({query}) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormat();
  const isOnline = useIsOnline();

  if (!query.fulfilledTimeStamp || (isOnline && !query.isError)) {
    return null;
  }
  return (
    <Row aria-live="polite">
      <Icon name="cloud-off" size={16} color="warning" />
      <Text variant="caption" color="warning">
        {t('states.lastUpdated', {
          time: formatDateTime(query.fulfilledTimeStamp),
        })}
      </Text>
    </Row>
  );
}
