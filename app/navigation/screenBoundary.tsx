import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { FailedState } from '../components/states';
import { Page } from '../screens/common/page';

const FailedScreen = ({ error, resetErrorBoundary }: FallbackProps): ReactElement => (
  <Page title="Sundayleaf">
    <FailedState error={error} onRetry={resetErrorBoundary} />
  </Page>
);

/** A fault stays in its screen: Back, the tabs and a running recording carry on. */
export function ScreenBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={FailedScreen}>{children}</ErrorBoundary>;
}
