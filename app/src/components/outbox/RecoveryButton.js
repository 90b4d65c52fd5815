import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useReportDraft} from '../../hooks/useReportDraft';
import {useRuntime} from '../../hooks/useRuntime';
import {ratingDraftChanged} from '../../store/ratingDraftsSlice';
import {createDraftFromItem, hasContent} from '../../utils/reportDraft';
import {Button, ConfirmDialog} from '../base';

/** Removes `item` from the outbox once the draft that replaces it is durable. */
async function releaseItem(item, {outbox, persistor}) {
  await persistor.flush();
  await outbox.release(item.id);
}

function EditReportButton({item}) {
  const {t} = useTranslation('outbox');
  const runtime = useRuntime();
  const navigation = useNavigation();
  const {draft, changeDraft, discardDraft} = useReportDraft();
  const [isConfirming, setIsConfirming] = useState(false);

  function moveToDraft() {
    setIsConfirming(false);
    discardDraft();
    changeDraft(createDraftFromItem(item, Date.now()));
    navigation.navigate('Tabs', {screen: 'ReportTab'}, {pop: true});
    return releaseItem(item, runtime);
  }

  return (
    <>
      <Button
        icon="pencil"
        label={t('edit')}
        onPress={hasContent(draft) ? () => setIsConfirming(true) : moveToDraft}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('replaceDraft.title')}
        message={t('replaceDraft.message')}
        confirmLabel={t('replaceDraft.confirm')}
        onConfirm={moveToDraft}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

function EditRatingButton({item}) {
  const {t} = useTranslation('outbox');
  const runtime = useRuntime();
  const dispatch = useDispatch();
  const navigation = useNavigation();

  function moveToDraft() {
    const {facilityId, facilityName, stars, comment = ''} = item.payload;
    dispatch(
      ratingDraftChanged({facilityId, stars, comment, photos: item.photos}),
    );
    navigation.navigate('RateFacility', {facilityId, facilityName});
    return releaseItem(item, runtime);
  }

  return <Button icon="pencil" label={t('edit')} onPress={moveToDraft} />;
}

/**
 * Edit for a refused report or rating. Try again for a task update or a shift
 * event, whose time, position and photo are evidence and cannot be edited.
 */
export function RecoveryButton({item}) {
  const {t} = useTranslation();
  const {outbox} = useRuntime();

  if (item.kind === 'report') {
    return <EditReportButton item={item} />;
  }
  if (item.kind === 'rating') {
    return <EditRatingButton item={item} />;
  }
  return (
    <Button
      icon="refresh-cw"
      label={t('actions.retry')}
      onPress={() => outbox.retry(item.id)}
    />
  );
}
