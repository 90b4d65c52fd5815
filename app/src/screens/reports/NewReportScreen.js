import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useTheme} from 'styled-components/native';
import {Column, Emblem, Screen, Text} from '../../components/base';
import {ReportForm} from '../../components/newReport/ReportForm';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useSendReport} from '../../hooks/useSendReport';

function SendingView() {
  const {t} = useTranslation('newReport');
  const {colors} = useTheme();

  useAnnouncement(t('sending'));
  return (
    <Screen isScrollable={false}>
      <Column gap="xl" justify="center" isFlexible>
        <Emblem icon="send" />
        <Text role="heading" variant="heading" align="center">
          {t('sending')}
        </Text>
        <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      </Column>
    </Screen>
  );
}

/** The Report tab. With a photo in hand, a report takes two taps: its category and Send. */
export function NewReportScreen() {
  const {sendReport, isSending, error} = useSendReport();

  return isSending ? (
    <SendingView />
  ) : (
    <ReportForm sendError={error} onSend={sendReport} />
  );
}
