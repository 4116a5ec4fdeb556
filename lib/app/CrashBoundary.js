import i18next from 'i18next';
import {Component} from 'react';

import {reportError} from '../state/reporting';
import Problem from './Problem';

/** A class, because React has no hook for catching a screen's error. */
export default class CrashBoundary extends Component {
  constructor(props) {
    super(props);
    this.state = {error: null};
  }

  static getDerivedStateFromError(error) {
    return {error};
  }

  componentDidCatch(error) {
    reportError(error);
  }

  render() {
    const {children} = this.props;
    const {error} = this.state;
    if (!error) return children;
    return (
      <Problem
        title={i18next.t('app:crashed.title')}
        hint={i18next.t('app:crashed.hint', {cause: error.message})}
        onRetry={() => this.setState({error: null})}
      />
    );
  }
}
