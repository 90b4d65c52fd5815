import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, Row, Screen, Text} from '../../components/base';
import {ZoomablePhoto} from '../../components/media/ZoomablePhoto';

/** Shows `route.params.photos` (`{uri, label?}`) at full size, starting at `initialIndex`. */
export function PhotoViewerScreen({route}) {
  const {t} = useTranslation('media');
  const {photos, initialIndex} = route.params;
  const [index, setIndex] = useState(initialIndex);
  const {uri, label = t('viewer.title')} = photos[index];
  const hasPrevious = index > 0;
  const hasNext = index < photos.length - 1;

  function moveBy(offset) {
    if (photos[index + offset]) {
      setIndex(index + offset);
    }
  }

  const pager = (
    <Row justify="space-between">
      <IconButton
        icon="chevron-left"
        label={t('viewer.previous')}
        disabled={!hasPrevious}
        onPress={() => moveBy(-1)}
      />
      <Text variant="label" aria-live="polite">
        {t('viewer.position', {number: index + 1, total: photos.length})}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('viewer.next')}
        disabled={!hasNext}
        onPress={() => moveBy(1)}
      />
    </Row>
  );

  return (
    <Screen
      title={label}
      isScrollable={false}
      isPadded={false}
      footer={photos.length > 1 && pager}>
      <ZoomablePhoto key={uri} uri={uri} label={label} onSwipe={moveBy} />
    </Screen>
  );
}
