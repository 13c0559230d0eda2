import { Component } from 'react';
import { FailureScreen } from './FailureScreen.jsx';

export class ErrorBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <FailureScreen
        message="Platespeak hit a problem. Everything that you saved is still here."
        onRetry={() => this.setState({ hasCrashed: false })}
      />
    );
  }
}
