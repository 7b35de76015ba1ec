// Catches a crash while drawing any screen and offers a fresh start, leaving stored work alone.
import { Component } from 'react';
import { ErrorState } from './States.js';

export class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return <ErrorState error={error} onRetry={() => this.setState({ error: null })} />;
  }
}
