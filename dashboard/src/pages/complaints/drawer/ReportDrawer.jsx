import {ChevronDown, ChevronUp} from 'lucide-react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../../../components/Button';
import {Drawer, DrawerBody} from '../../../components/Drawer';
import {ErrorState} from '../../../components/EmptyState';
import {Stack} from '../../../components/Layout';
import {Skeleton} from '../../../components/Skeleton';
import {useApiQuery} from '../../../hooks/useApi';
import {ReportPanel} from './ReportPanel';

/**
 * One report beside the table. `onOpen(id)` shows another one of
 * `listedReports`, and `onOpen(null)` closes the drawer.
 */
export function ReportDrawer({reportId, listedReports, onOpen, onReject}) {
  const {t} = useTranslation('complaints');
  const index = listedReports.findIndex(report => report.id === reportId);
  const {
    data: report,
    error,
    refetch,
  } = useApiQuery(
    'getReport',
    {path: {id: reportId}},
    {placeholderData: listedReports[index]},
  );

  const renderStepButton = (icon, label, target) => (
    <IconButton
      icon={icon}
      label={label}
      isInactive={!target}
      onClick={() => onOpen(target.id)}
    />
  );

  return (
    <Drawer
      title={
        report
          ? t('drawer.title', {reference: report.reference})
          : t('drawer.loadingTitle')
      }
      actions={
        index >= 0 && (
          <>
            {renderStepButton(
              ChevronUp,
              t('drawer.previous'),
              listedReports[index - 1],
            )}
            {renderStepButton(
              ChevronDown,
              t('drawer.next'),
              listedReports[index + 1],
            )}
          </>
        )
      }
      onClose={() => onOpen(null)}>
      {report ? (
        <ReportPanel
          key={report.id}
          report={report}
          onOpen={onOpen}
          onReject={onReject}
        />
      ) : (
        <DrawerBody>
          {error ? (
            <ErrorState error={error} onRetry={refetch} />
          ) : (
            <Stack>
              <Skeleton height={200} />
              <Skeleton height={56} count={4} />
            </Stack>
          )}
        </DrawerBody>
      )}
    </Drawer>
  );
}
