import {useIsCompact} from '../../hooks/useIsCompact';
import {Button} from './Button';
import {Card} from './Card';
import {Emblem} from './Emblem';
import {Column} from './layout';
import {Text} from './Text';

/** @param {{action?: {label: string, onPress: () => void}}} props `action` holds Button props. */
export function EmptyState({icon, tone, title, message, action}) {
  const isCompact = useIsCompact();

  return (
    <Card padding={isCompact ? 'lg' : 'xl'}>
      <Column gap="lg">
        <Emblem icon={icon} tone={tone} />
        <Column gap="xs">
          <Text role="heading" variant="subheading" align="center">
            {title}
          </Text>
          {message ? (
            <Text variant="secondary" align="center">
              {message}
            </Text>
          ) : null}
        </Column>
        {action && <Button {...action} />}
      </Column>
    </Card>
  );
}
