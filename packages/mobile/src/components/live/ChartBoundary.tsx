import { Component, type ReactNode } from 'react';
import { crashReporter } from '../../services/crash/instance';
import { Notice } from '../common';

/** Keeps a fault in the chart from taking the count and the controls with it. */
export class ChartBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
    override state = { failed: false };

    static getDerivedStateFromError() {
        return { failed: true };
    }

    override componentDidCatch(error: Error) {
        crashReporter.record('chart', error);
    }

    override render() {
        if (!this.state.failed) return this.props.children;
        return (
            <Notice tone="warning" action={{ label: 'Try again', onPress: () => this.setState({ failed: false }) }}>
                The chart could not be drawn. Recording carries on.
            </Notice>
        );
    }
}
