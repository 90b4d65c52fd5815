import {useNavigation} from '@react-navigation/native';
import {radii} from '@saaf/design-tokens';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import styled, {useTheme} from 'styled-components/native';
import {useDevice} from '../../hooks/useDevice';
import {usePhotoCapture} from '../../hooks/usePhotoCapture';
import {getColor} from '../../styles/theme';
import {Column, Icon, PermissionNotice, Row, Touchable} from '../base';
import {AttachButton} from './AttachButton';
import {Thumbnail} from './Thumbnail';

const thumbnailSize = 76;

const PendingPhoto = styled.View`
  width: ${thumbnailSize}px;
  height: ${thumbnailSize}px;
  justify-content: center;
  border-radius: ${radii.thumbnail}px;
  background-color: ${getColor('surfaceRaised')};
`;

const Attachment = styled.View`
  z-index: 1;
`;

// The 44 px target overhangs the corner, so that most of the thumbnail opens the viewer.
const RemoveButton = styled(Touchable)`
  position: absolute;
  top: -8px;
  right: -8px;
  width: 44px;
  height: 44px;
  align-items: center;
  justify-content: center;
`;

const RemoveDisc = styled.View`
  padding: 3px;
  border-radius: 12px;
  background-color: ${getColor('textOnAccent')};
`;

/**
 * Adds photos from the camera or the gallery, compressed and in durable storage.
 *
 * @param {object} props
 * @param {import('../../services/deviceServices').StoredFile[]} props.photos
 * @param {Function} props.onChange Called with the new `photos`.
 * @param {(isBusy: boolean) => void} [props.onBusyChange] A form must not be
 *   sent while a photo is being compressed.
 * @param {number} props.maxCount
 * @param {string} [props.category] The report category that the photos show.
 * @param {import('react').ReactNode} [props.children] Further `AttachButton`s.
 */
export function PhotoPicker({
  photos,
  onChange,
  onBusyChange,
  maxCount,
  category,
  children,
}) {
  const {t} = useTranslation('media');
  const {files} = useDevice();
  const navigation = useNavigation();
  const {takePhoto, pickPhotos, isCapturing, isCameraDenied} =
    usePhotoCapture();
  const {colors} = useTheme();
  const freeCount = maxCount - photos.length;

  useEffect(() => {
    onBusyChange?.(isCapturing);
  }, [isCapturing, onBusyChange]);

  async function addCameraPhoto() {
    const photo = await takePhoto({category});
    if (photo) {
      onChange([...photos, photo]);
    }
  }

  async function addGalleryPhotos() {
    onChange([...photos, ...(await pickPhotos(freeCount))]);
  }

  function removePhoto(photo) {
    onChange(photos.filter(other => other !== photo));
    files.deleteFile(photo);
  }

  function openViewer(initialIndex) {
    const viewerPhotos = photos.map(photo => ({uri: files.getUri(photo)}));
    navigation.navigate('PhotoViewer', {photos: viewerPhotos, initialIndex});
  }

  return (
    <Column>
      <Row align="stretch" isWrapping>
        {photos.map((photo, index) => (
          <Attachment key={photo.path}>
            <Touchable
              role="button"
              aria-label={t('viewPhoto', {number: index + 1})}
              onPress={() => openViewer(index)}>
              <Thumbnail uri={files.getUri(photo)} size={thumbnailSize} />
            </Touchable>
            <RemoveButton
              aria-label={t('removePhoto', {number: index + 1})}
              disabled={isCapturing}
              onPress={() => removePhoto(photo)}>
              <RemoveDisc>
                <Icon name="x" size={16} />
              </RemoveDisc>
            </RemoveButton>
          </Attachment>
        ))}
        {isCapturing && (
          <PendingPhoto>
            <ActivityIndicator
              aria-label={t('states.loading')}
              color={colors.accent}
            />
          </PendingPhoto>
        )}
        {freeCount > 0 && (
          <>
            <AttachButton
              icon="camera"
              label={t('camera')}
              disabled={isCapturing}
              onPress={addCameraPhoto}
            />
            <AttachButton
              icon="image"
              label={t('gallery')}
              disabled={isCapturing}
              onPress={addGalleryPhotos}
            />
          </>
        )}
        {children}
      </Row>
      {isCameraDenied && (
        <PermissionNotice
          permission="camera"
          title={t('cameraDenied.title')}
          message={t('cameraDenied.message')}
        />
      )}
    </Column>
  );
}
