import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout.js';
import { colors } from '../styles/theme.js';
import Button from './Button.js';
import EmptyMessage from './EmptyMessage.js';

/** Replaces a crashed tree with a screen that mounts it again. */
export default class RecoveryBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <View style={[layout.centred, styles.screen]}>
        <EmptyMessage
          icon="construct-outline"
          title="Something went wrong."
          detail="Your favourites, routes and reports are still saved."
        >
          <Button label="Restart Nightlot" onPress={() => this.setState({ hasError: false })} />
        </EmptyMessage>
      </View>
    );
  }
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.surface } });
