import {Skeleton} from '../../components/Skeleton';
import styles from './Analytics.module.css';

const tileHeight = 112;

/** A row of headline figures. An undefined figure is still loading. */
export function Figures({figures}) {
  return (
    <ul className={styles.figures}>
      {figures.map((figure, index) => (
        <li key={index} aria-label={figure?.label}>
          {figure ? (
            <div className={styles.figure}>
              <span>{figure.label}</span>
              <strong>{figure.value}</strong>
              <small>{figure.detail}</small>
            </div>
          ) : (
            <Skeleton height={tileHeight} />
          )}
        </li>
      ))}
    </ul>
  );
}
