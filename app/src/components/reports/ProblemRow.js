import {useTranslation} from 'react-i18next';
import {useIsCompact} from '../../hooks/useIsCompact';
import {categoryIcons} from '../../utils/reports';
import {Card, Column, Row, Text} from '../base';
import {Thumbnail} from '../media/Thumbnail';

/**
 * The list row that reports and tasks share: photo, category, address and badges.
 *
 * @param {object} props
 * @param {{category: string, address?: string, thumbnailUrl?: string}} props.report
 * @param {import('react').ReactNode} [props.trailing] Follows the category.
 * @param {() => void} props.onPress
 * @param {import('react').ReactNode} props.children The badges.
 */
export function ProblemRow({
  report: {category, address, thumbnailUrl},
  trailing,
  onPress,
  children,
}) {
  const {t} = useTranslation();
  const isCompact = useIsCompact();
  const badges = (
    <Row gap="xs" isWrapping>
      {children}
    </Row>
  );

  return (
    <Card padding="md" onPress={onPress}>
      <Column>
        <Row gap="md">
          <Thumbnail
            uri={thumbnailUrl}
            fallbackIcon={categoryIcons[category]}
          />
          <Column gap="xs" isFlexible>
            <Column gap="none">
              <Row justify="space-between" align="baseline" gap="xs" isWrapping>
                <Text variant="bodyStrong">{t(`categories.${category}`)}</Text>
                {trailing}
              </Row>
              {address ? (
                <Text variant="caption" numberOfLines={2}>
                  {address}
                </Text>
              ) : null}
            </Column>
            {!isCompact && badges}
          </Column>
        </Row>
        {isCompact && badges}
      </Column>
    </Card>
  );
}
