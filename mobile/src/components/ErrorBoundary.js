import {Component} from 'react';
import {useTranslation} from 'react-i18next';

import {ServicesContext} from '../hooks/useServices.js';
import {Button} from './Button.js';
import {Glow} from './Glow.js';
import {Screen} from './Screen.js';
import {StateView} from './StateView.js';

function ErrorScreen({onRestart}) {
  const {t} = useTranslation('account');
  return (
    <Screen
      isScrollable
      background={<Glow />}
      footer={
        <Button icon="refresh" title={t('crash.restart')} onPress={onRestart} />
      }>
      <StateView
        icon="construct-outline"
        tone="warning"
        title={t('crash.title')}
        message={t('crash.message')}
      />
    </Screen>
  );
}

/** Reports a rendering failure and offers to mount `children` again. The store is above it, and is kept. */
export class ErrorBoundary extends Component {
  static contextType = ServicesContext;

  state = {hasFailed: false};

  static getDerivedStateFromError() {
    return {hasFailed: true};
  }

  componentDidCatch(error) {
    this.context.crashReporter.recordError(error);
  }

  render() {
    if (this.state.hasFailed) {
      return (
        <ErrorScreen onRestart={() => this.setState({hasFailed: false})} />
      );
    }
    return this.props.children;
  }
}
