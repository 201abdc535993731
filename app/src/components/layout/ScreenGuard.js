import { t } from '@lingui/core/macro';
import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { explain } from '../../rules/refusal';
import Button from '../controls/Button';
import Empty from '../Empty';
import Screen from './Screen';

const Failure = ({ error, resetErrorBoundary }) => {
  const navigation = useContext(NavigationContext);
  return (
    <Screen>
      <Empty
        icon="alert-circle-outline"
        title={t`This screen could not be shown`}
        message={t`All that you saved is safe. ${{ cause: explain(error) }}`}>
        <Button kind="primary" label={t`Try again`} onPress={resetErrorBoundary} />
        {navigation?.canGoBack() && <Button label={t`Go back`} onPress={() => navigation.goBack()} />}
      </Empty>
    </Screen>
  );
};

/** Keeps an error to the screen that it happened in. */
const ScreenGuard = ({ children }) => <ErrorBoundary FallbackComponent={Failure}>{children}</ErrorBoundary>;

export default ScreenGuard;
