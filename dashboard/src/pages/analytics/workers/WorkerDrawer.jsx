import {useInfiniteQuery} from '@tanstack/react-query';
import {differenceInSeconds} from 'date-fns';
import {CalendarOff, CircleCheck, TimerOff} from 'lucide-react';

import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Drawer, DrawerBody} from '../../../components/Drawer';
import {EmptyState} from '../../../components/EmptyState';
import {MutedText, Stack} from '../../../components/Layout';
import {QueryResult} from '../../../components/QueryResult';
import {useApi} from '../../../hooks/useApi';
import {useAnalyticsText} from '../useAnalyticsText';
import {listWorkerMeasures} from './listWorkerMeasures';
import styles from './Workers.module.css';

function ShiftLength({shift}) {
  const {t, formatDuration} = useAnalyticsText();
  if (shift.isAutoClosed) {
    return (
      <Badge tone="warning" icon={TimerOff}>
        {t('shifts.autoClosed')}
      </Badge>
    );
  }
  if (!shift.endAt) {
    return (
      <Badge tone="success" icon={CircleCheck}>
        {t('shift.on')}
      </Badge>
    );
  }
  return (
    <span>
      {formatDuration(differenceInSeconds(shift.endAt, shift.startAt))}
    </span>
  );
}

function Shift({shift}) {
  const {t, formatDay, formatTime} = useAnalyticsText();
  const hasKnownEnd = shift.endAt && !shift.isAutoClosed;
  return (
    <li className={styles.shift}>
      <b>{formatDay(shift.startAt)}</b>
      <Stack gap={0}>
        {t(hasKnownEnd ? 'shifts.range' : 'shifts.start', {
          start: formatTime(shift.startAt),
          end: formatTime(shift.endAt),
        })}
        <MutedText isSmall>
          {shift.startAddress ?? t('shifts.outsideZones')}
        </MutedText>
      </Stack>
      <ShiftLength shift={shift} />
    </li>
  );
}

function Shifts({workerId, period}) {
  const {t} = useAnalyticsText();
  const api = useApi();
  const shifts = useInfiniteQuery({
    queryKey: ['listWorkerShifts', workerId, period],
    queryFn: ({pageParam, signal}) =>
      api.listWorkerShifts({
        path: {id: workerId},
        query: {...period, cursor: pageParam},
        signal,
      }),
    initialPageParam: undefined,
    getNextPageParam: page => page.nextCursor,
    select: ({pages}) => pages.flatMap(page => page.items),
  });
  return (
    <QueryResult query={shifts}>
      {items =>
        items.length === 0 ? (
          <EmptyState icon={CalendarOff} title={t('shifts.none')} />
        ) : (
          <>
            <ul aria-label={t('shifts.title')}>
              {items.map(shift => (
                <Shift key={shift.id} shift={shift} />
              ))}
            </ul>
            {shifts.hasNextPage && (
              <Button
                isPending={shifts.isFetchingNextPage}
                onClick={() => shifts.fetchNextPage()}>
                {t(shifts.isFetchNextPageError ? 'retry' : 'shifts.more')}
              </Button>
            )}
          </>
        )
      }
    </QueryResult>
  );
}

/** One worker's figures and shifts in `period`. */
export function WorkerDrawer({worker, period, onClose}) {
  const text = useAnalyticsText();
  return (
    <Drawer
      title={worker.displayName || text.t('unnamedUser')}
      onClose={onClose}>
      <DrawerBody>
        <Stack>
          <dl className={styles.measures}>
            {listWorkerMeasures(text).map(({id, label, formatValue}) => (
              <div key={id}>
                <dt>{label}</dt>
                <dd>{formatValue(worker)}</dd>
              </div>
            ))}
          </dl>
          <h3>{text.t('shifts.title')}</h3>
          <Shifts workerId={worker.id} period={period} />
        </Stack>
      </DrawerBody>
    </Drawer>
  );
}
