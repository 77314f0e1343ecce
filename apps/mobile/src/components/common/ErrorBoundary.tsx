import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Screen } from './Screen';
import { StateView } from './StateView';

interface ErrorFallbackProps {
  onReset: () => void;
}

function ErrorFallback({ onReset }: ErrorFallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('errors.backToHome')} onPress={onReset} />}>
      <StateView
        icon="bandage"
        tone="danger"
        title={t('errors.crashTitle')}
        message={t('errors.crashMessage')}
      />
    </Screen>
  );
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** A reset mounts the children again, which returns navigation to its first screen. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorFallback onReset={() => this.setState({ hasError: false })} />;
  }
}
