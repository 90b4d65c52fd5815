import {usePreventRemove} from '@react-navigation/native';
import {constraints} from '@saaf/api-client';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {
  Button,
  ConfirmDialog,
  ListGroup,
  ListRow,
  Screen,
  TextField,
  useToast,
} from '../../components/base';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {changeProfile} from '../../store/sessionThunks';

/** Edits the user's name, and shows their sign-in address and role. */
export function ProfileScreen({navigation}) {
  const {t} = useTranslation('me');
  const dispatch = useDispatch();
  const {showToast} = useToast();
  const {displayName, authSubject, email, role} = useCurrentUser();
  const [name, setName] = useState(displayName);
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(!isSaved && name.trim() !== displayName, ({data}) =>
    setBlockedAction(data.action),
  );

  // Going back waits for the render that lifts usePreventRemove.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  function saveName() {
    dispatch(changeProfile({displayName: name.trim()}));
    showToast(t('profile.saved'));
    setIsSaved(true);
  }

  return (
    <Screen
      title={t('profile.title')}
      footer={<Button label={t('actions.save')} onPress={saveName} />}>
      <TextField
        label={t('profile.name')}
        hint={t('profile.nameHint')}
        value={name}
        maxLength={constraints.ProfileUpdate.displayName.maxLength}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onChangeText={setName}
        onSubmitEditing={saveName}
      />
      <ListGroup>
        <ListRow
          icon={authSubject === email ? 'mail' : 'phone'}
          title={t('profile.signInWith')}
          subtitle={authSubject}
        />
        <ListRow
          icon="badge-check"
          title={t('profile.role')}
          subtitle={t(`roles.${role}`)}
        />
      </ListGroup>
      <ConfirmDialog
        isVisible={blockedAction !== null}
        title={t('profile.discardTitle')}
        confirmLabel={t('profile.discard')}
        cancelLabel={t('profile.keepEditing')}
        isDestructive
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onCancel={() => setBlockedAction(null)}
      />
    </Screen>
  );
}
