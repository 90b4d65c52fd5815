import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {Row} from '../../components/Layout';
import {useToast} from '../../components/Toasts';
import {useApi, useApiMutation} from '../../hooks/useApi';

function SuspendAuthorDialog({authorId, onClose}) {
  const {t} = useTranslation('comments');
  const api = useApi();
  const toast = useToast();

  async function suspendAuthor() {
    const path = {id: authorId};
    const {displayName, role, zoneIds} = await api.getUser({path});
    await api.updateUser({
      path,
      body: {displayName, role, zoneIds, isSuspended: true},
    });
    toast.showSuccess(t('suspend.success'));
  }

  return (
    <ConfirmDialog
      title={t('suspend.title')}
      description={t('suspend.description')}
      confirmLabel={t('suspend.action')}
      onConfirm={suspendAuthor}
      onClose={onClose}
    />
  );
}

function VisibilityButton({commentId, isHidden, children}) {
  const {t} = useTranslation('comments');
  const toast = useToast();
  const request = useApiMutation('setCommentVisibility', {
    onSuccess: () => toast.showSuccess(t(isHidden ? 'wasHidden' : 'isVisible')),
    onError: toast.showError,
  });
  return (
    <Button
      variant="text"
      isPending={request.isPending}
      onClick={() => request.mutate({path: {id: commentId}, body: {isHidden}})}>
      {children}
    </Button>
  );
}

/** Hides, keeps or restores a comment, and suspends its author. */
export function CommentActions({comment: {id, isHidden, flagCount, authorId}}) {
  const {t} = useTranslation('comments');
  const [isSuspending, setIsSuspending] = useState(false);
  return (
    <Row gap={4}>
      {!isHidden && (
        <VisibilityButton commentId={id} isHidden>
          {t('hide')}
        </VisibilityButton>
      )}
      {(isHidden || flagCount > 0) && (
        <VisibilityButton commentId={id} isHidden={false}>
          {t(isHidden ? 'restore' : 'keep')}
        </VisibilityButton>
      )}
      {authorId && (
        <Button variant="muted" onClick={() => setIsSuspending(true)}>
          {t('suspend.action')}
        </Button>
      )}
      {isSuspending && (
        <SuspendAuthorDialog
          authorId={authorId}
          onClose={() => setIsSuspending(false)}
        />
      )}
    </Row>
  );
}
