import {QueryClientProvider} from '@tanstack/react-query';
import {useState} from 'react';
import {createBrowserRouter} from 'react-router';
import {RouterProvider} from 'react-router/dom';

import {ToastProvider} from './components/Toasts';
import {useStoredValue} from './hooks/useStoredValue';
import {SignInPage} from './pages/signIn/SignInPage';
import {pages} from './routes';
import {createQueryClient} from './services/createQueryClient';
import {storedToken} from './services/storedValues';
import {
  CrashPage,
  LoadingPage,
  NotFoundPage,
  StartPage,
} from './shell/FallbackPages';
import {LiveProvider} from './shell/LiveProvider';
import {SessionProvider} from './shell/SessionProvider';
import {Shell} from './shell/Shell';

const router = createBrowserRouter(
  [
    {
      Component: Shell,
      ErrorBoundary: CrashPage,
      children: [
        {index: true, Component: StartPage},
        ...pages.map(page => ({
          path: page.path,
          handle: page,
          lazy: {Component: page.load},
          HydrateFallback: LoadingPage,
          ErrorBoundary: CrashPage,
        })),
        {path: '*', Component: NotFoundPage},
      ],
    },
  ],
  {basename: import.meta.env.BASE_URL.replace(/\/$/, '')},
);

function QueryCacheProvider({children}) {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}

/**
 * Shows sign-in at whatever URL was opened, so that a link survives it. Each
 * token gets its own cache: no user sees the previous user's data.
 */
export function App() {
  const token = useStoredValue(storedToken);
  return (
    <QueryCacheProvider key={token}>
      {token ? (
        <SessionProvider>
          <LiveProvider token={token}>
            <ToastProvider>
              <RouterProvider router={router} />
            </ToastProvider>
          </LiveProvider>
        </SessionProvider>
      ) : (
        <SignInPage />
      )}
    </QueryCacheProvider>
  );
}
