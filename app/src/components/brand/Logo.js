import {useTranslation} from 'react-i18next';
import Svg, {Path, Rect} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {Row, Text} from '../base';

const sparklePath =
  'M22 12c1.2 8.4 5.6 12.8 14 14-8.4 1.2-12.8 5.6-14 14-1.2-8.4-5.6-12.8-14-14 8.4-1.2 12.8-5.6 14-14z M35 7c.5 3.6 2.4 5.5 6 6-3.6.5-5.5 2.4-6 6-.5-3.6-2.4-5.5-6-6 3.6-.5 5.5-2.4 6-6z';

/** The app's mark and name. */
export function Logo({isLarge = false, hasName = true}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const size = isLarge ? 52 : 36;

  return (
    <Row gap="md">
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={14} fill={colors.accent} />
        <Path d={sparklePath} fill={colors.textOnAccent} />
      </Svg>
      {hasName && (
        <Text variant={isLarge ? 'display' : 'title'} isFixedSize>
          {t('appName')}
        </Text>
      )}
    </Row>
  );
}
