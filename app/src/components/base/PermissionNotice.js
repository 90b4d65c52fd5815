import {useTranslation} from 'react-i18next';
import {usePermission} from '../../hooks/usePermission';
import {Notice} from './Notice';

const permissionIcons = {
  location: 'map-pin-off',
  camera: 'camera-off',
  microphone: 'mic',
  notifications: 'bell-off',
};

/** While `permission` is denied, says why it is needed and offers the system settings. */
export function PermissionNotice({permission, title, message}) {
  const {t} = useTranslation();
  const {isDenied, openSettings} = usePermission(permission);

  if (!isDenied) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={permissionIcons[permission]}
      title={title}
      message={message}
      action={{label: t('actions.openSettings'), onPress: openSettings}}
    />
  );
}
