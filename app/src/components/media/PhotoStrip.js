import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {getThumbnailUrl} from '../../utils/media';
import {Row, Touchable} from '../base';
import {Thumbnail} from './Thumbnail';

/** Thumbnails of the photos at the signed `urls`. Each opens the photo viewer. */
export function PhotoStrip({urls}) {
  const {t} = useTranslation('media');
  const navigation = useNavigation();
  const photos = urls.map(uri => ({uri}));

  return (
    <Row isWrapping>
      {urls.map((url, index) => (
        <Touchable
          key={url}
          role="button"
          aria-label={t('viewPhoto', {number: index + 1})}
          onPress={() =>
            navigation.navigate('PhotoViewer', {photos, initialIndex: index})
          }>
          <Thumbnail uri={getThumbnailUrl(url)} size={72} />
        </Touchable>
      ))}
    </Row>
  );
}
