import { Component, type ReactNode } from 'react';
import { Button } from '@/components/ui';
import { i18n } from '@/i18n';
import { StoppedScreen } from '@/screens/startup/StoppedScreen';

interface Props {
  /** Leads away from the broken screen. Without it, the only way on is to try again. */
  onGoHome?: () => void;
  children: ReactNode;
}

/** Catches a render or read error. The engine lives outside React, so it carries on meanwhile. */
export class ScreenBoundary extends Component<Props, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override render() {
    const { onGoHome, children } = this.props;
    if (!this.state.crashed) return children;
    return (
      <StoppedScreen reason="crashed">
        {onGoHome && <Button label={i18n.t('startup:crashed.goBack')} onPress={onGoHome} />}
        <Button
          variant="outline"
          label={i18n.t('tryAgain')}
          onPress={() => this.setState({ crashed: false })}
        />
      </StoppedScreen>
    );
  }
}
