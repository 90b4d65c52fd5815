import {spacing} from '@saaf/design-tokens';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {useIsCompact} from '../../hooks/useIsCompact';
import {Column, Row, Text} from '../base';
import {PhotoHero} from '../media/PhotoHero';
import {VoicePlayer} from '../media/VoicePlayer';

const Body = styled(Column)`
  padding: ${spacing.lg}px ${spacing.lg}px 0;
`;

const BadgeSlot = styled.View`
  max-width: 100%;
`;

/** With an after-photo, the pair to compare comes first. */
function listPhotos({photoUrls, beforePhotoUrl, afterPhotoUrl}, t) {
  const workPhotos = [
    {uri: beforePhotoUrl, label: t('before')},
    {uri: afterPhotoUrl, label: t('after')},
  ].filter(photo => photo.uri);
  const reportPhotos = photoUrls.map(uri => ({uri}));
  return afterPhotoUrl
    ? [...workPhotos, ...reportPhotos]
    : [...reportPhotos, ...workPhotos];
}

/**
 * The top of Report detail and Task detail: photos, category, text and voice
 * note. `children` follow them, within the gutter.
 */
export function ProblemOverview({report, badge, children}) {
  const {t} = useTranslation('media');
  const isCompact = useIsCompact();

  return (
    <>
      <PhotoHero photos={listPhotos(report, t)} />
      <Body gap="md">
        <Column gap="xs">
          <Row justify="space-between" isWrapping>
            <Text role="heading" variant={isCompact ? 'heading' : 'title'}>
              {t(`categories.${report.category}`)}
            </Text>
            {badge && <BadgeSlot aria-live="polite">{badge}</BadgeSlot>}
          </Row>
          {report.description ? (
            <Text color="textSecondary">{report.description}</Text>
          ) : null}
        </Column>
        {report.voiceUrl ? (
          <VoicePlayer
            uri={report.voiceUrl}
            durationMs={report.voiceDurationSeconds * 1000}
          />
        ) : null}
        {children}
      </Body>
    </>
  );
}
