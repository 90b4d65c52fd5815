import {spacing} from '@saaf/design-tokens';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Icon, Row, Touchable} from '../base';

const starValues = [1, 2, 3, 4, 5];

const faceIcons = {
  1: 'face-angry',
  2: 'face-slightly-frowning',
  3: 'face-neutral',
  4: 'face-slightly-smiling',
  5: 'face-grinning',
};

const styles = StyleSheet.create({
  option: {
    flex: 1,
    maxWidth: 64,
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

function Star({isFilled, size}) {
  return (
    <Icon
      name="star"
      size={size}
      color={isFilled ? 'warning' : 'controlBorder'}
      fill={isFilled ? 'warning' : undefined}
    />
  );
}

/** A rating of 1 to 5, rounded to whole stars. */
export function Stars({value, size = 14}) {
  const {t} = useTranslation('facilities');

  return (
    <Row
      accessible
      role="img"
      aria-label={t('detail.starCount', {stars: Number(value.toFixed(1))})}
      gap="xs">
      {starValues.map(stars => (
        <Star key={stars} isFilled={stars <= Math.round(value)} size={size} />
      ))}
    </Row>
  );
}

/** Five stars to choose from, each with a face for people who cannot read its label. `value` is 0 before a choice. */
export function StarPicker({value, onChange}) {
  const {t} = useTranslation('facilities');

  return (
    <Row
      role="radiogroup"
      aria-label={t('rating.question')}
      gap="none"
      justify="center">
      {starValues.map(stars => (
        <Touchable
          key={stars}
          role="radio"
          aria-label={t(`rating.stars.${stars}`)}
          aria-checked={stars === value}
          style={styles.option}
          onPress={() => onChange(stars)}>
          <Star isFilled={stars <= value} size={40} />
          <Icon
            name={faceIcons[stars]}
            color={stars === value ? 'warning' : 'textSecondary'}
          />
        </Touchable>
      ))}
    </Row>
  );
}
