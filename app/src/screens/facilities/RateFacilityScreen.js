import {constraints} from '@saaf/api-client';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  Column,
  EmptyState,
  FieldError,
  Screen,
  Text,
  TextField,
  useToast,
} from '../../components/base';
import {StarPicker} from '../../components/facilities/Stars';
import {PhotoPicker} from '../../components/media/PhotoPicker';
import {useErrorText} from '../../hooks/useErrorText';
import {useHasWaitingRating} from '../../hooks/useHasWaitingRating';
import {useRatingForm} from '../../hooks/useRatingForm';
import {useRuntime} from '../../hooks/useRuntime';
import {useGetFacilityQuery} from '../../store/facilitiesApi';

const {comment: commentLimits, photoUrls: photoLimits} =
  constraints.RatingInput;

/** Returns why the user cannot rate the facility now, or null. */
function useRefusalText(facilityId) {
  const {t} = useTranslation('facilities');
  const {getErrorText} = useErrorText();
  const {outbox} = useRuntime();
  const nextRatingAt =
    useGetFacilityQuery(facilityId).currentData?.nextRatingAt;
  const hasWaitingRating = useHasWaitingRating(facilityId);

  if (nextRatingAt && Date.parse(nextRatingAt) > outbox.getServerTimeMs()) {
    return getErrorText({code: 'rating_limit_reached', params: {nextRatingAt}});
  }
  return hasWaitingRating ? t('rating.waiting') : null;
}

/** Stars, a comment and photos for the facility in `route.params`: `{facilityId, facilityName}`. */
export function RateFacilityScreen({navigation, route}) {
  const {facilityId, facilityName} = route.params;
  const {t} = useTranslation('facilities');
  const {getErrorText, getFieldErrorText} = useErrorText();
  const {showToast} = useToast();
  const {draft, changeDraft, submit, isSubmitting, error} = useRatingForm(
    route.params,
  );
  const refusalText = useRefusalText(facilityId);
  const [isAddingPhoto, setIsAddingPhoto] = useState(false);
  const [hasTriedToSend, setHasTriedToSend] = useState(false);

  async function sendRating() {
    setHasTriedToSend(true);
    const status = draft.stars > 0 && (await submit());
    if (status) {
      showToast(t(`rating.${status}`), {
        tone: status === 'sent' ? 'accent' : 'warning',
      });
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }
  }

  if (refusalText && !isSubmitting) {
    return (
      <Screen title={t('rating.title')} subtitle={facilityName}>
        <EmptyState
          icon="timer"
          tone="warning"
          title={t('rating.alreadyRated')}
          message={refusalText}
          action={{
            label: t('actions.done'),
            variant: 'secondary',
            onPress: () => navigation.goBack(),
          }}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      {error && <FieldError message={getErrorText(error)} />}
      <Button
        icon="send"
        label={t('rating.send')}
        isLoading={isSubmitting}
        disabled={isAddingPhoto}
        onPress={sendRating}
      />
    </>
  );

  return (
    <Screen title={t('rating.title')} subtitle={facilityName} footer={footer}>
      <Card>
        <Column gap="xs">
          <Text role="heading" variant="heading" align="center">
            {t('rating.question')}
          </Text>
          <StarPicker
            value={draft.stars}
            onChange={stars => changeDraft({stars})}
          />
          <Text
            variant="bodyStrong"
            color={draft.stars > 0 ? 'warning' : 'textSecondary'}
            align="center">
            {draft.stars > 0
              ? t(`rating.stars.${draft.stars}`)
              : t('rating.prompt')}
          </Text>
        </Column>
      </Card>
      {hasTriedToSend && draft.stars === 0 && (
        <FieldError message={t('rating.starsRequired')} />
      )}
      <Text variant="label">{t('rating.photos')}</Text>
      <PhotoPicker
        photos={draft.photos}
        onBusyChange={setIsAddingPhoto}
        maxCount={photoLimits.maxItems}
        onChange={photos => changeDraft({photos})}
      />
      <TextField
        label={t('rating.comment')}
        hint={t('rating.commentHint', {
          length: draft.comment.length,
          maxLength: commentLimits.maxLength,
        })}
        error={getFieldErrorText(error, 'comment')}
        value={draft.comment}
        maxLength={commentLimits.maxLength}
        multiline
        editable={!isSubmitting}
        onChangeText={comment => changeDraft({comment})}
      />
    </Screen>
  );
}
