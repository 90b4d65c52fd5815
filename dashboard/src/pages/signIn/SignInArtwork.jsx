import {useTranslation} from 'react-i18next';

import {StatusBadge} from '../../components/StatusBadge';
import styles from './SignIn.module.css';

const wardOutlines = [
  'M60 110 150 40l90 20 20 90-70 50-100-20z',
  'M240 60l110-30 80 60-20 90-90 10-60-40z',
  'M90 180l100 20 20 100-80 50-90-70z',

  'M320 190l90-10 70 60-30 90-120-40z',
  'M130 350l80-50 60 30-10 80-100 10z',
  'M270 330l60-40 120 40-60 80-130 0z',
];
const highlightedWardOutline = 'M190 200l70-50 60 40 10 100-60 40-60-30z';
const pins = [
  {status: 'submitted', left: '30%', top: '28%'},
  {status: 'assigned', left: '66%', top: '24%'},
  {status: 'in_progress', left: '24%', top: '62%'},
  {status: 'resolved', left: '51%', top: '55%'},
  {status: 'resolved', left: '70%', top: '82%'},
];

/** A drawing of wards with complaints at each stage, above the tagline. */
export function SignInArtwork() {
  const {t} = useTranslation('signIn');
  return (
    <div className={styles.artwork}>
      <div aria-hidden className={styles.drawing}>
        <svg viewBox="0 0 520 450">
          {wardOutlines.map(outline => (
            <path key={outline} d={outline} className={styles.ward} />
          ))}
          <path d={highlightedWardOutline} className={styles.highlightedWard} />
        </svg>
        {pins.map(({status, left, top}) => (
          <span key={left} className={styles.pin} style={{left, top}}>
            <StatusBadge status={status} />
          </span>
        ))}
      </div>
      <p className={styles.title}>{t('tagline')}</p>
    </div>
  );
}
