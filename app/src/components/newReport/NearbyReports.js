import {useIsFocused, useNavigation} from '@react-navigation/native';
import {spacing} from '@saaf/design-tokens';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useErrorText} from '../../hooks/useErrorText';
import {useFormat} from '../../hooks/useFormat';
import {useIsCompact} from '../../hooks/useIsCompact';
import {useReportDraft} from '../../hooks/useReportDraft';
import {
  useFollowReportMutation,
  useListNearbyReportsQuery,
} from '../../store/reportsApi';
import {hasContent} from '../../utils/reportDraft';
import {
  Button,
  Card,
  Column,
  ConfirmDialog,
  Icon,
  Row,
  Text,
  useToast,
} from '../base';

const maxVisibleCount = 2;

const styles = StyleSheet.create({card: {gap: spacing.sm}});

function NearbyReportCard({report, pin}) {
  const {t} = useTranslation('newReport');
  const {formatDistance, formatAge} = useFormat();
  const {getErrorText} = useErrorText();
  const {showToast} = useToast();
  const isCompact = useIsCompact();
  const navigation = useNavigation();
  const {draft, discardDraft} = useReportDraft();
  const [followReport, {isLoading}] = useFollowReportMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const openReport = () =>
    navigation.navigate('ReportDetail', {reportId: report.id});

  async function followInsteadOfSending() {
    setIsConfirming(false);
    const {error} = await followReport({id: report.id, body: pin});
    if (error) {
      showToast(getErrorText(error), {tone: 'danger'});
      return;
    }
    discardDraft();
    showToast(t('nearby.followed'));
    openReport();
  }

  const action =
    report.isAuthor || report.isFollowing
      ? {label: t('nearby.view'), onPress: openReport}
      : {
          label: t('nearby.meToo'),
          onPress: hasContent(draft)
            ? () => setIsConfirming(true)
            : followInsteadOfSending,
        };

  return (
    <Card padding="md" style={styles.card}>
      <Row gap="md">
        <Icon name="users" color="info" />
        <Column gap="none" isFlexible aria-live="polite">
          <Text variant="label">
            {t(report.isAuthor ? 'nearby.yours' : 'nearby.title', {
              category: t(`categories.${report.category}`),
            })}
          </Text>
          <Text variant="caption">
            {t('nearby.details', {
              distance: formatDistance(report.distanceMeters),
              age: formatAge(report.createdAt),
            })}
          </Text>
        </Column>
        {!isCompact && (
          <Button variant="text" isLoading={isLoading} {...action} />
        )}
      </Row>
      {isCompact && (
        <Button variant="secondary" isLoading={isLoading} {...action} />
      )}
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('nearby.confirmTitle')}
        message={t('nearby.confirmMessage')}
        confirmLabel={t('nearby.confirm')}
        onConfirm={followInsteadOfSending}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}

/** Unresolved reports of `category` within 50 m of `pin`, which the user can follow in place of sending another. */
export function NearbyReports({category, pin}) {
  const {currentData, isError} = useListNearbyReportsQuery(
    {category, ...pin},
    {skip: !useIsFocused()},
  );
  // Following needs the server, so a cached answer is of no use offline.
  const reports = isError ? [] : (currentData?.items ?? []);

  return reports
    .slice(0, maxVisibleCount)
    .map(report => (
      <NearbyReportCard key={report.id} report={report} pin={pin} />
    ));
}
