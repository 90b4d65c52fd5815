import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useIsCompact} from '../../hooks/useIsCompact';
import {getColor} from '../../styles/theme';
import {Badge, Card, Column, Icon, Row, Text} from '../base';

const Avatar = styled.View`
  width: 56px;
  height: 56px;
  align-items: center;
  justify-content: center;
  border-radius: 28px;
  border-width: 1px;
  border-color: ${getColor('accent')};
  background-color: ${getColor('surfaceSelected')};
`;

/** The user's name, sign-in address and staff role. */
export function ProfileCard({onPress}) {
  const {t} = useTranslation('me');
  const {displayName, authSubject, role} = useCurrentUser();
  const isCompact = useIsCompact();

  return (
    <Card accessibilityHint={t('profile.title')} onPress={onPress}>
      <Row gap="md">
        {!isCompact && (
          <Avatar>
            <Icon
              name={role === 'worker' ? 'hard-hat' : 'user'}
              size={28}
              color="textAccent"
            />
          </Avatar>
        )}
        <Column gap="xs" isFlexible>
          <Text variant="subheading" numberOfLines={2}>
            {displayName || t('addName')}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {authSubject}
          </Text>
          {role !== 'citizen' && (
            <Badge
              icon="badge-check"
              tone="accent"
              label={t(`roles.${role}`)}
            />
          )}
        </Column>
        <Icon name="pencil" size={20} color="textSecondary" />
      </Row>
    </Card>
  );
}
