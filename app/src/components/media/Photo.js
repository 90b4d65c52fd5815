import {useState} from 'react';
import {Image, StyleSheet} from 'react-native';
import styled from 'styled-components/native';
import {getColor} from '../../styles/theme';
import {Icon} from '../base';

const Frame = styled.View`
  align-items: center;
  justify-content: center;
  overflow: hidden;
  background-color: ${getColor('surfaceRaised')};
`;

/**
 * A photo that fills the box given by `style`. `fallbackIcon` shows while the
 * photo loads, if it cannot be loaded, and if there is no `uri`.
 */
export function Photo({
  uri,
  fallbackIcon = 'image',
  iconSize = 28,
  resizeMode = 'cover',
  style,
}) {
  const [loadedUri, setLoadedUri] = useState(null);

  return (
    <Frame aria-hidden style={style}>
      {loadedUri !== uri && (
        <Icon name={fallbackIcon} size={iconSize} color="textSecondary" />
      )}
      {uri ? (
        <Image
          accessibilityIgnoresInvertColors
          source={{uri}}
          resizeMode={resizeMode}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
          onLoad={() => setLoadedUri(uri)}
        />
      ) : null}
    </Frame>
  );
}
