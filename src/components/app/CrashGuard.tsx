import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';

import { i18n } from '@/i18n';
import { device } from '@/store/deviceStore';

import { Button, EmptyState, Page } from '../kit';

/** Catches a failed render, and offers to start again from the first screen. */
export class CrashGuard extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  private restart = () => {
    device().setPlaying(null);
    this.setState({ hasCrashed: false });
  };

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Page>
        <EmptyState
          icon={CircleAlert}
          mood="wrong"
          title={i18n.t('common.crashed')}
          message={i18n.t('common.crashedMessage')}
        >
          <Button label={i18n.t('common.retry')} onPress={this.restart} />
        </EmptyState>
      </Page>
    );
  }
}
