import '@expo/metro-runtime';

import { Root } from '@/root';
import { Routes } from '@/routes';
import { registerRootComponent } from 'expo';
import { useState, type ReactNode } from 'react';
import { StyleSheet, Switch, Text } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { demoDevice, setWriteFailure } from './demo-device';

function WriteFailureBar(): ReactNode {
  const [isEnabled, setIsEnabled] = useState(false);

  function toggleFailure(value: boolean): void {
    setIsEnabled(value);
    setWriteFailure(value);
  }

  return (
    <SafeAreaView edges={['bottom']} style={styles.bar}>
      <Text>Demo data · Make writes fail</Text>
      <Switch aria-label="Make writes fail" value={isEnabled} onValueChange={toggleFailure} />
    </SafeAreaView>
  );
}

function DemoApp(): ReactNode {
  return (
    <SafeAreaProvider>
      <Root device={demoDevice}>
        <Routes />
      </Root>
      <WriteFailureBar />
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: 4,
    backgroundColor: '#FFE9B0',
  },
});

registerRootComponent(DemoApp);
