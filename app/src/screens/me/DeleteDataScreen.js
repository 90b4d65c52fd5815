import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {
  Button,
  ConfirmDialog,
  Emblem,
  ListGroup,
  ListRow,
  Screen,
  Text,
  useToast,
} from '../../components/base';
import {useRequestDeletionMutation} from '../../store/accountApi';
import {signOut} from '../../store/sessionThunks';

const consequenceIcons = {
  erased: 'trash',
  openReports: 'clock',
  kept: 'eye-off',
};

/** Explains what deletion removes and keeps, then requests it and signs out. */
export function DeleteDataScreen() {
  const {t} = useTranslation('me');
  const dispatch = useDispatch();
  const {showToast} = useToast();
  const [requestDeletion, {isLoading, error, reset}] =
    useRequestDeletionMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteData() {
    const response = await requestDeletion();
    if (!response.error) {
      showToast(t('deletion.requested'));
      dispatch(signOut());
    }
  }

  function closeDialog() {
    setIsConfirming(false);
    reset();
  }

  return (
    <Screen
      title={t('deletion.title')}
      footer={
        <Button
          variant="danger"
          icon="trash"
          label={t('deletion.title')}
          onPress={() => setIsConfirming(true)}
        />
      }>
      <Emblem icon="trash" tone="danger" />
      <Text align="center">{t('deletion.intro')}</Text>
      <ListGroup>
        {Object.entries(consequenceIcons).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`deletion.${name}.title`)}
            subtitle={t(`deletion.${name}.message`)}
          />
        ))}
      </ListGroup>
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('deletion.confirmTitle')}
        message={t('deletion.confirmMessage')}
        confirmLabel={t('deletion.confirm')}
        isDestructive
        isLoading={isLoading}
        error={error}
        onConfirm={deleteData}
        onCancel={closeDialog}
      />
    </Screen>
  );
}
