import {Star} from 'lucide-react';
import {useTranslation} from 'react-i18next';

import {useFormatters} from '../hooks/useFormatters';
import {Badge} from './Badge';

/** A rating from 1 to 5, or a dash without `stars`. */
export function StarRating({stars}) {
  const {t} = useTranslation();
  const text = useFormatters().formatNumber(stars, 1);
  return stars === undefined ? (
    text
  ) : (
    <Badge role="img" aria-label={t('stars', {stars: text})} icon={Star}>
      {text}
    </Badge>
  );
}
