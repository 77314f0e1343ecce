import type { ReactElement } from 'react';
import { Modal, StyleSheet } from 'react-native';

import { MAXIMUM_FONT_SCALE } from '../../constants/typography';
import { DirectionView } from './DirectionView';
import { MaximumFontScaleContext } from './FixedArea';
import { NoticeToast } from './NoticeToast';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { TapGuardView } from './TapGuardView';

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
        <TapGuardView>
          {/* A sheet that opens from a FixedArea must not inherit its limit. */}
          <MaximumFontScaleContext value={MAXIMUM_FONT_SCALE}>
            <SheetPanel {...panelProps} />
          </MaximumFontScaleContext>
        </TapGuardView>
        {/* A Modal is a separate native window that covers the app's own toast. */}
        <NoticeToast />
      </DirectionView>
    </Modal>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
