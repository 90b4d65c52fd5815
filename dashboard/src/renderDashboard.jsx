import '@fontsource/plus-jakarta-sans/400.css';
import '@fontsource/plus-jakarta-sans/500.css';
import '@fontsource/plus-jakarta-sans/600.css';
import '@fontsource/plus-jakarta-sans/700.css';
import './styles/global.css';

import {createApiClient} from '@saaf/api-client';
import {StrictMode} from 'react';
import {createRoot} from 'react-dom/client';

import {App} from './App';
import {ServicesContext} from './hooks/useApi';
import {startI18n} from './services/i18n';
import {discardToken, storedToken} from './services/storedValues';
import {startTheme} from './styles/theme';

/**
 * Starts the dashboard in the element `#root`.
 *
 * @param {object} options
 * @param {string} options.apiUrl The absolute address of the API.
 * @param {import('react').ElementType} [options.SignInFooter] Rendered below
 *   the sign-in form, with the props `api` and `onSignIn(token)`.
 */
export function renderDashboard({apiUrl, SignInFooter}) {
  startTheme();
  startI18n();
  const api = createApiClient({
    baseUrl: apiUrl,
    getToken: storedToken.get,
    onUnauthorized: discardToken,
  });

  createRoot(document.getElementById('root')).render(
    <StrictMode>
      <ServicesContext value={{api, apiUrl, SignInFooter}}>
        <App />
      </ServicesContext>
    </StrictMode>,
  );
}
