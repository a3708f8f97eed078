import {Component} from 'react';

/** Reports a render error to `onError` and shows `renderFallback(resetError)` instead. */
class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  resetError = () => this.setState({hasError: false});

  render() {
    const {renderFallback, children} = this.props;
    return this.state.hasError ? renderFallback(this.resetError) : children;
  }
}

export default ErrorBoundary;
