import {Component} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorState, Screen} from '../components/base';
import {EmergencyCallButton} from '../components/emergency/EmergencyCallButton';

function FailedScreen({onRetry}) {
  const {t} = useTranslation();
  return (
    <Screen title={t('appName')} footer={<EmergencyCallButton />}>
      <ErrorState onRetry={onRetry} />
    </Screen>
  );
}

/**
 * Confines a render error to one screen. A release build would otherwise exit, and
 * would do so at every launch if the cause is a cached response.
 */
export class ScreenErrorBoundary extends Component {
  state = {hasFailed: false};

  static getDerivedStateFromError() {
    return {hasFailed: true};
  }

  render() {
    return this.state.hasFailed ? (
      <FailedScreen onRetry={() => this.setState({hasFailed: false})} />
    ) : (
      this.props.children
    );
  }
}
