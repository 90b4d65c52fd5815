import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useToast} from '../components/base';
import {selectConfig} from '../store/citySlice';
import {useDevice} from './useDevice';

/** Hands over to the dialer, the map app or the browser, and tells the user if the phone has none. */
export function useLinks() {
  const {t} = useTranslation();
  const {links, config} = useDevice();
  const {showToast} = useToast();
  const {publicUrl = config.apiUrl} = useSelector(selectConfig);
  const reportFailure = () =>
    showToast(t('states.noAppForLink'), {tone: 'warning'});

  return {
    openDialer: phoneNumber =>
      links.openDialer(phoneNumber).catch(reportFailure),
    openDirections: ({lat, lon}) =>
      links.openDirections({lat, lon}).catch(reportFailure),
    openUrl: url => links.openUrl(url).catch(reportFailure),
    openPrivacyNotice: () =>
      links.openUrl(`${publicUrl}/privacy`).catch(reportFailure),
  };
}
