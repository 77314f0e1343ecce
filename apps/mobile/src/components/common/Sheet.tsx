import type { ReactElement } from 'react';
import { Modal, StyleSheet } from 'react-native';

import { DirectionView } from './DirectionView';
import { NoticeToast } from './NoticeToast';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

/** A modal bottom sheet that is open while it is mounted. Android's back button closes it. */
export function Sheet(panelProps: SheetPanelProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={panelProps.onClose}
    >
      <DirectionView style={styles.container}>
        <SheetPanel {...panelProps} />
        {/* A Modal is a separate native window that covers the app's own toast. */}
        <NoticeToast />
      </DirectionView>
    </Modal>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
