import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { App } from '../src/App';
import { useLayoutDirection } from '../src/context/AppearanceContext';
import { devRuntimeStore, launchApp } from './devRuntime';
import { DevPanelHandle } from './panel/DevPanelHandle';

function DevWrapper({ children }: PropsWithChildren): ReactElement {
  // react-native-web resolves start and end styles from `dir`; the phone ignores the property.
  const browserProps = { dir: useLayoutDirection() };
  return (
    <View style={styles.fill} {...browserProps}>
      {children}
      <DevPanelHandle />
    </View>
  );
}

export function DevApp(): ReactElement | null {
  const services = useStore(devRuntimeStore, (state) => state.services);
  useEffect(() => void launchApp(), []);
  return services ? <App services={services} Wrapper={DevWrapper} /> : null;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
