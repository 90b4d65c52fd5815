import clsx from 'clsx';

import styles from './Analytics.module.css';
import {getComplianceTone} from './describeSummary';
import {useAnalyticsText} from './useAnalyticsText';

/**
 * A horizontal bar that illustrates the text in `children`.
 *
 * @param {object} props
 * @param {number} [props.fraction] From 0 to 1.
 * @param {'success' | 'info' | 'warning' | 'danger' | 'neutral' | 'muted'} [props.tone]
 * @param {import('react').ReactNode} [props.children]
 */
export function Bar({fraction = 0, tone = 'success', children}) {
  return (
    <span className={styles.bar}>
      <span className={styles.track}>
        <span
          className={clsx(styles.fill, styles[tone])}
          style={{width: `${fraction * 100}%`}}
        />
      </span>
      <span className={styles.barValue}>{children}</span>
    </span>
  );
}

/** A compliance rate as a bar in the color of its band. */
export function ComplianceBar({rate}) {
  const {formatPercent} = useAnalyticsText();
  return (
    <Bar fraction={rate} tone={getComplianceTone(rate)}>
      {formatPercent(rate)}
    </Bar>
  );
}
