import {MutedText} from '../Layout';
import styles from './records.module.css';

/** A table cell with a name above its `detail`, after an optional icon. */
export function RecordName({icon: Icon, detail, children}) {
  return (
    <span className={styles.name}>
      {Icon && (
        <span className={styles.icon}>
          <Icon size={19} strokeWidth={1.8} />
        </span>
      )}
      <span className={styles.lines}>
        {children} <MutedText isSmall>{detail}</MutedText>
      </span>
    </span>
  );
}
