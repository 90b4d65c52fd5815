import {useTranslation} from 'react-i18next';

import {useFormatters} from '../hooks/useFormatters';
import {useNow} from '../hooks/useNow';

/** "5 min ago · 11 Jan, 2:05 pm", kept current. */
export function TimeAgo({instant}) {
  const {t} = useTranslation();
  const {formatRoundedDuration, formatDateTime} = useFormatters();
  const duration = formatRoundedDuration(
    (useNow() - Date.parse(instant)) / 1000,
  );
  return (
    <time dateTime={instant}>
      {t('timeAgo', {duration})} · {formatDateTime(instant)}
    </time>
  );
}
