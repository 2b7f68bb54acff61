import { Component, type ReactNode } from "react";

import { RenderErrorScreen } from "../screens/render-error/RenderErrorScreen";

type Props = { children: ReactNode };

/** Without a boundary, an error thrown while rendering closes a release build. */
export class ErrorBoundary extends Component<Props, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? <RenderErrorScreen /> : this.props.children;
  }
}
