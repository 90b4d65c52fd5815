import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  Column,
  Icon,
  ListGroup,
  ListRow,
  Notice,
  QueryView,
  Screen,
  SectionHeader,
  SkeletonList,
  Text,
} from '../../components/base';
import {Logo} from '../../components/brand/Logo';
import {useDevice} from '../../hooks/useDevice';
import {useFormat} from '../../hooks/useFormat';
import {useLinks} from '../../hooks/useLinks';
import {useListCitationsQuery} from '../../store/accountApi';
import {selectConfig} from '../../store/citySlice';

const externalLinkProps = {
  role: 'link',
  trailing: <Icon name="external-link" size={20} color="textSecondary" />,
};

function CitationRow({citation: {title, issuer, publishedOn, reference}}) {
  const {formatDate} = useFormat();
  const {openUrl} = useLinks();
  const isWebPage = /^https?:\/\//i.test(reference);
  const subtitle = [issuer, formatDate(publishedOn), !isWebPage && reference]
    .filter(Boolean)
    .join('\n');

  return (
    <ListRow
      icon="landmark"
      iconColor="textSecondary"
      title={title}
      subtitle={subtitle}
      {...(isWebPage && {
        ...externalLinkProps,
        onPress: () => openUrl(reference),
      })}
    />
  );
}

/** The disclaimer, the sources of the public information, privacy and data deletion. */
export function AboutScreen({navigation}) {
  const {t} = useTranslation('me');
  const {config} = useDevice();
  const {supportEmail} = useSelector(selectConfig);
  const {openUrl, openPrivacyNotice} = useLinks();
  const query = useListCitationsQuery();

  return (
    <Screen title={t('about.title')} onRefresh={query.refetch}>
      <Column align="center" gap="xs">
        <Logo />
        <Text variant="caption">
          {t('about.version', {version: config.version})}
        </Text>
      </Column>
      <Notice title={t('about.disclaimerTitle')} message={t('disclaimer')} />
      <ListGroup>
        <ListRow
          icon="shield-check"
          title={t('about.privacy')}
          {...externalLinkProps}
          onPress={openPrivacyNotice}
        />
        {supportEmail && (
          <ListRow
            icon="mail"
            title={t('about.contact')}
            {...externalLinkProps}
            onPress={() => openUrl(`mailto:${supportEmail}`)}
          />
        )}
        <ListRow
          icon="trash"
          color="textDanger"
          title={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteData')}
        />
      </ListGroup>
      <SectionHeader title={t('about.sources')} />
      <QueryView query={query} skeleton={<SkeletonList rowCount={2} />}>
        {({items}) => (
          <>
            <Text variant="secondary">
              {t(items.length > 0 ? 'about.sourcesIntro' : 'about.noSources')}
            </Text>
            {items.length > 0 && (
              <ListGroup>
                {items.map(citation => (
                  <CitationRow key={citation.id} citation={citation} />
                ))}
              </ListGroup>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
