import { Component } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import {
  isCorruptionError,
  isDiskFullError,
  NewerSchemaError,
} from '@data/db/errors';
import { Button } from '@ui/shared/components/Button';
import { MessagePanel } from '@ui/shared/components/MessagePanel';
import { layout } from '@ui/shared/theme';

interface ErrorBoundaryState {
  message: string | null;
}

function describeError(error: unknown): string {
  if (error instanceof NewerSchemaError) {
    return 'Your matches were saved by a newer version of Whistlemark. Update the app to open them.';
  }
  if (isCorruptionError(error)) {
    return 'Some of the saved data is damaged and could not be read.';
  }
  return isDiskFullError(error)
    ? 'Your phone’s storage is full. Free some space, then retry.'
    : 'Whistlemark could not load this screen. Retry, or restart your phone if it happens again.';
}

/** Shows the error screen. Retry mounts the children, and so the store, again. */
export class ErrorBoundary extends Component<
  PropsWithChildren,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { message: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { message: describeError(error) };
  }

  render(): ReactNode {
    if (this.state.message === null) {
      return this.props.children;
    }
    return (
      <SafeAreaView style={layout.fill} testID="error-screen">
        <MessagePanel
          icon="alert-circle-outline"
          title="Something went wrong"
          message={`${this.state.message} Nothing has been deleted.`}
        />
        <View style={layout.page}>
          <Button
            label="Retry"
            icon="refresh"
            tone="primary"
            onPress={() => this.setState({ message: null })}
            testID="error-retry"
          />
        </View>
      </SafeAreaView>
    );
  }
}
