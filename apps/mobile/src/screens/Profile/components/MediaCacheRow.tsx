import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { Sheet } from '../../../components/common/Sheet';
import { RADII, SPACING } from '../../../constants/theme';
import { useEnvironmentStore, useMediaStore, useNoticeStore } from '../../../context/storeHooks';
import { createStyles } from '../../../hooks/createStyles';
import { useFormatBytes } from '../../../hooks/useFormatBytes';
import { useMediaCacheSize } from '../hooks/useMediaCacheSize';
import { SheetRow } from './SettingsRows';

interface MediaCacheSheetProps {
  formattedSize: string | undefined;
  isEmpty: boolean;
  onClose: () => void;
}

function MediaCacheSheet({ formattedSize, isEmpty, onClose }: MediaCacheSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useEnvironmentStore((state) => state.isOnline);
  const clearCache = useMediaStore((state) => state.clearCache);
  const showNotice = useNoticeStore((state) => state.showNotice);
  const [isClearing, setIsClearing] = useState(false);

  async function handleClear(): Promise<void> {
    setIsClearing(true);
    try {
      await clearCache();
      showNotice({ messageKey: 'mediaCache.cleared', tone: 'success' });
      onClose();
    } catch {
      showNotice({ messageKey: 'mediaCache.clearFailed', tone: 'danger' });
      setIsClearing(false);
    }
  }

  const footer = (
    <Button
      icon="trash"
      label={t('mediaCache.clear')}
      isDisabled={isEmpty}
      isLoading={isClearing}
      onPress={() => void handleClear()}
      testID="media-cache-clear"
    />
  );

  return (
    <Sheet title={t('mediaCache.title')} onClose={onClose} footer={footer}>
      <View accessible style={styles.size}>
        <AppText variant="title" color="primary" align="center">
          {formattedSize}
        </AppText>
        <AppText variant="small" align="center">
          {t('mediaCache.sizeLabel')}
        </AppText>
      </View>
      <AppText variant="small" color="textSecondary">
        {t('mediaCache.message')}
      </AppText>
      {!isOnline && (
        <Banner icon="cloud-offline" tone="warning" message={t('mediaCache.offlineWarning')} />
      )}
    </Sheet>
  );
}

export function MediaCacheRow(): ReactElement {
  const { t } = useTranslation();
  const formatBytes = useFormatBytes();
  const size = useMediaCacheSize();

  function formatSize(): string | undefined {
    if (size === 'measuring') return undefined;
    return size === 'failed' ? t('mediaCache.sizeUnknown') : formatBytes(size);
  }

  return (
    <SheetRow
      icon="images"
      tone="success"
      label={t('mediaCache.title')}
      value={formatSize()}
      renderSheet={(closeSheet) => (
        <MediaCacheSheet formattedSize={formatSize()} isEmpty={size === 0} onClose={closeSheet} />
      )}
      testID="open-media-cache"
    />
  );
}

const useStyles = createStyles((colors) => ({
  size: { padding: SPACING.xl, borderRadius: RADII.card, backgroundColor: colors.primaryTint },
}));
