import {radii} from '@saaf/design-tokens';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTheme} from 'styled-components/native';
import {Card} from './Card';
import {Column, Row} from './layout';

/** A block in the shape of content that is loading. */
export function Skeleton({
  width = '100%',
  height = 14,
  radius = radii.thumbnail,
}) {
  const {colors} = useTheme();

  return (
    <View
      style={{
        width,
        height,
        borderRadius: radius,
        backgroundColor: colors.surfaceRaised,
      }}
    />
  );
}

/** Loading cards in the shape of a row with a thumbnail, two lines and a badge. */
export function SkeletonList({rowCount = 4}) {
  const {t} = useTranslation();

  return (
    <Column accessible role="progressbar" aria-label={t('states.loading')}>
      {Array.from({length: rowCount}, (_, index) => (
        <Card key={index} padding="md">
          <Row gap="md">
            <Skeleton width={60} height={60} />
            <Column isFlexible>
              <Skeleton width="60%" height={16} />
              <Skeleton width="85%" height={12} />
              <Skeleton width={88} height={20} radius={radii.card} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}
