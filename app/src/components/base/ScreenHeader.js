import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import {spacing} from '@saaf/design-tokens';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {useIsCompact} from '../../hooks/useIsCompact';
import {IconButton} from './IconButton';
import {Column, Row} from './layout';
import {Text} from './Text';

const Bar = styled(Row)`
  min-height: 60px;
  padding: ${spacing.xs}px ${spacing.lg}px ${spacing.sm}px
    ${({$hasBackButton}) => ($hasBackButton ? spacing.xs : spacing.lg)}px;
`;

/** A large title on the first screen of a stack; a back button and a smaller title on the others. */
export function ScreenHeader({title, subtitle, headerRight}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const rootVariant = useIsCompact() ? 'subheading' : 'title';
  const hasBackButton = useNavigationState(
    state => state.routes[0].key !== route.key,
  );

  return (
    <Bar $hasBackButton={hasBackButton}>
      {hasBackButton && (
        <IconButton
          icon="chevron-left"
          label={t('actions.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <Column gap="none" isFlexible>
        <Text
          role="heading"
          variant={hasBackButton ? 'subheading' : rootVariant}
          numberOfLines={2}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </Column>
      {headerRight}
    </Bar>
  );
}
