import {useTranslation} from 'react-i18next';
import {
  Card,
  Column,
  ListGroup,
  ListRow,
  Screen,
  SectionHeader,
} from '../../components/base';
import {ReminderSwitch} from '../../components/schedule/ReminderSwitch';
import {LanguagePicker} from '../../components/settings/LanguagePicker';
import {ReadabilityControls} from '../../components/settings/ReadabilityControls';
import {ReminderTimeRow} from '../../components/settings/ReminderTimeRow';
import {SignOutButton} from '../../components/settings/SignOutButton';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useHomeSchedule} from '../../hooks/useHomeSchedule';

function Section({title, children}) {
  return (
    <Column>
      <SectionHeader variant="label" title={title} />
      {children}
    </Column>
  );
}

/** Language, readability, home area, reminders and sign-out. Each change applies at once. */
export function SettingsScreen({navigation}) {
  const {t} = useTranslation('me');
  const {role, homeAreaId} = useCurrentUser();
  const homeAreaName = useHomeSchedule().currentData?.area.name;

  return (
    <Screen title={t('settings.title')}>
      <Column gap="lg">
        <Section title={t('display.language')}>
          <LanguagePicker />
        </Section>
        <Section title={t('settings.reading')}>
          <Card padding="none">
            <ReadabilityControls />
          </Card>
        </Section>
        {role !== 'worker' && (
          <Section title={t('settings.collection')}>
            <ListGroup>
              <ListRow
                icon="map-pin-house"
                title={t('settings.homeArea')}
                subtitle={homeAreaId ? homeAreaName : t('settings.noHomeArea')}
                onPress={() => navigation.navigate('HomeArea')}
              />
              <ReminderSwitch />
              <ReminderTimeRow />
            </ListGroup>
          </Section>
        )}
        <SignOutButton />
      </Column>
    </Screen>
  );
}
