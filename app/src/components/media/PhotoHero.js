import {useNavigation} from '@react-navigation/native';
import {radii, spacing} from '@saaf/design-tokens';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import styled from 'styled-components/native';
import {useIsCompact} from '../../hooks/useIsCompact';
import {getColor} from '../../styles/theme';
import {Text, Touchable} from '../base';
import {Photo} from './Photo';

const styles = StyleSheet.create({
  fill: {flex: 1},
  label: {left: spacing.sm, bottom: spacing.sm},
  hiddenCount: {right: spacing.sm, top: spacing.sm},
});

const Band = styled.View`
  height: ${({$isCompact}) => ($isCompact ? 150 : 200)}px;
  flex-direction: row;
  gap: 2px;
`;

const Tag = styled.View`
  position: absolute;
  padding: 3px 10px;
  border-radius: ${radii.pill}px;
  background-color: ${getColor('textOnAccent')};
`;

/**
 * The first two of `photos`, edge to edge. A tap opens all of them in the viewer.
 *
 * @param {{photos: {uri: string, label?: string}[]}} props
 */
export function PhotoHero({photos}) {
  const {t} = useTranslation('media');
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const visiblePhotos = photos.slice(0, 2);
  const hiddenCount = photos.length - visiblePhotos.length;

  if (photos.length === 0) {
    return null;
  }
  return (
    <Band $isCompact={isCompact}>
      {visiblePhotos.map(({uri, label}, index) => (
        <Touchable
          key={uri}
          role="button"
          aria-label={
            label
              ? t('viewLabelledPhoto', {label})
              : t('viewPhoto', {number: index + 1})
          }
          style={styles.fill}
          onPress={() =>
            navigation.navigate('PhotoViewer', {photos, initialIndex: index})
          }>
          <Photo uri={uri} iconSize={40} style={styles.fill} />
          {label ? (
            <Tag style={styles.label}>
              <Text variant="captionStrong">{label}</Text>
            </Tag>
          ) : null}
          {index === 1 && hiddenCount > 0 && (
            <Tag style={styles.hiddenCount}>
              <Text variant="captionStrong">{`+${hiddenCount}`}</Text>
            </Tag>
          )}
        </Touchable>
      ))}
    </Band>
  );
}
