import { Component, type ReactNode } from "react";
import { Crash } from "../screens/Crash";

interface BoundaryState {
  hasError: boolean;
}

/** Wraps each screen, so that the navigator and the store outlive an error in one of them. */
export class ScreenErrorBoundary extends Component<{ children: ReactNode }, BoundaryState> {
  override state: BoundaryState = { hasError: false };

  static getDerivedStateFromError(): BoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <Crash onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
