import {Stack} from '../../components/Layout';
import styles from './Import.module.css';

/** A labelled bar; `fraction` is 0 to 1. */
export function ProgressBar({label, fraction}) {
  return (
    <Stack as="label" gap={8} className={styles.progress}>
      {label}
      <progress value={fraction} />
    </Stack>
  );
}
