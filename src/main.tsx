import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { expoDevice } from './device/expo-device';
import { Root } from './root';
import { Routes } from './routes';

function App(): ReactNode {
  return (
    <Root device={expoDevice}>
      <Routes />
    </Root>
  );
}

registerRootComponent(App);
