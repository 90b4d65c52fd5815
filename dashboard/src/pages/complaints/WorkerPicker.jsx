import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {RadioCards} from '../../components/fields/RadioCards';
import {SearchInput} from '../../components/fields/SearchInput';
import {Stack} from '../../components/Layout';
import {useFormatters} from '../../hooks/useFormatters';
import {includesText} from '../../utils/includesText';

const collapsedWorkerCount = 3;

/** The picker's value that offers the task to every worker of the zone. */
export const anyWorker = 'any';

/** Returns the `workerId` of an assignment request for the picker's `value`. */
export function getWorkerId(value) {
  return value === anyWorker ? undefined : value;
}

/**
 * Chooses one of `workers`, best candidate first, or any worker. Each option
 * shows the worker's shift, load and distance.
 */
export function WorkerPicker({
  label,
  error,
  workers,
  currentWorkerId,
  value,
  onChange,
}) {
  const {t} = useTranslation('complaints');
  const {formatDistance} = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const [searchText, setSearchText] = useState('');

  const isVisible = (worker, index) =>
    worker.id === value ||
    (isExpanded
      ? includesText(worker.displayName, searchText)
      : index < collapsedWorkerCount);

  const getTag = worker => {
    if (worker.id === currentWorkerId) {
      return t('assign.current');
    }
    return worker.isSuggested ? t('assign.suggested') : undefined;
  };

  const createOption = worker => ({
    value: worker.id,
    label: worker.displayName || t('unnamedUser'),
    tag: getTag(worker),
    description: [
      t(worker.isOnShift ? 'shift.on' : 'shift.off'),
      t('assign.taskCount', {count: worker.activeTaskCount}),
      worker.distanceMeters !== undefined &&
        t('assign.distance', {distance: formatDistance(worker.distanceMeters)}),
    ]
      .filter(Boolean)
      .join(' · '),
  });

  const anyWorkerOption = {
    value: anyWorker,
    label: t('assign.anyWorker'),
    description: t('assign.anyWorkerDescription'),
  };

  return (
    <Stack gap={8}>
      {isExpanded && (
        <SearchInput
          label={t('assign.search')}
          value={searchText}
          onChange={setSearchText}
        />
      )}
      <RadioCards
        label={label}
        hint={workers.length === 0 ? t('assign.noWorkers') : undefined}
        error={error}
        options={[
          ...workers.filter(isVisible).map(createOption),
          anyWorkerOption,
        ]}
        value={value}
        onChange={onChange}
      />
      {!isExpanded && workers.length > collapsedWorkerCount && (
        <Button variant="text" onClick={() => setIsExpanded(true)}>
          {t('assign.showAll', {count: workers.length})}
        </Button>
      )}
    </Stack>
  );
}
