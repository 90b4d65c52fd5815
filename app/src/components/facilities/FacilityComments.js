import {spacing} from '@saaf/design-tokens';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {useFlagCommentMutation} from '../../store/facilitiesApi';
import {
  Badge,
  Card,
  Column,
  ConfirmDialog,
  IconButton,
  Notice,
  Row,
  SectionHeader,
  Text,
  useToast,
} from '../base';
import {PhotoStrip} from '../media/PhotoStrip';
import {Stars} from './Stars';

const styles = StyleSheet.create({flagButton: {margin: -spacing.md}});

function Comment({comment, onFlag}) {
  const {t} = useTranslation('facilities');
  const {formatAge} = useFormat();
  const {stars, createdAt, photoUrls, isOwn, isFlagged} = comment;

  return (
    <Card>
      <Column>
        <Row>
          <Stars value={stars} />
          <Text variant="caption" isFlexible>
            {formatAge(createdAt)}
          </Text>
          {isOwn && (
            <Badge icon="user" tone="accent" label={t('comments.own')} />
          )}
          {!isOwn && !isFlagged && (
            <IconButton
              icon="flag"
              size={18}
              color="textSecondary"
              label={t('comments.flag')}
              style={styles.flagButton}
              onPress={onFlag}
            />
          )}
        </Row>
        {comment.comment ? <Text>{comment.comment}</Text> : null}
        {photoUrls.length > 0 && <PhotoStrip urls={photoUrls} />}
        {isFlagged && (
          <Badge icon="flag" tone="warning" label={t('comments.flagged')} />
        )}
      </Column>
    </Card>
  );
}

/** The latest comments on a facility, which anyone can flag for review. */
export function FacilityComments({facilityId, comments}) {
  const {t} = useTranslation('facilities');
  const {showToast} = useToast();
  const [flagComment, {isLoading, error, reset}] = useFlagCommentMutation();
  const [commentId, setCommentId] = useState(null);

  function closeDialog() {
    setCommentId(null);
    reset();
  }

  async function confirmFlag() {
    const response = await flagComment({facilityId, commentId});
    if (!response.error) {
      setCommentId(null);
      showToast(t('comments.flagSent'));
    }
  }

  return (
    <>
      <SectionHeader title={t('comments.title')} />
      {comments.length === 0 && (
        <Notice
          tone="neutral"
          icon="message-square-text"
          message={t('comments.empty')}
        />
      )}
      {comments.map(comment => (
        <Comment
          key={comment.id}
          comment={comment}
          onFlag={() => setCommentId(comment.id)}
        />
      ))}
      <ConfirmDialog
        isVisible={commentId !== null}
        title={t('comments.flagTitle')}
        message={t('comments.flagMessage')}
        confirmLabel={t('comments.flagConfirm')}
        isLoading={isLoading}
        error={error}
        onConfirm={confirmFlag}
        onCancel={closeDialog}
      />
    </>
  );
}
