import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { LiveRegion } from '../../../components/common/LiveRegion';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { SIZES, SPACING } from '../../../constants/theme';
import { createStyles } from '../../../hooks/createStyles';
import { useFormatBytes } from '../../../hooks/useFormatBytes';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useTopicDownload } from '../hooks/useTopicDownload';

interface TopicDownloadRowProps {
  topicId: string;
}

export function TopicDownloadRow({ topicId }: TopicDownloadRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatBytes = useFormatBytes();
  const { status, progress, size, startDownload } = useTopicDownload(topicId);
  const isStacked = useIsNarrowWindow();
  const title = t(`topicDownload.${status}Title`);

  function getMessage(): string {
    if (status === 'failed' || status === 'offline') return t(`topicDownload.${status}Message`);
    if (!size) return t('topicDownload.availableMessage');
    const total = formatBytes(size.totalBytes);
    return status === 'downloading'
      ? t('topicDownload.progress', { downloaded: formatBytes(size.cachedBytes), total })
      : t('topicDownload.sizeMessage', { size: total });
  }

  function renderControl(): ReactElement | null {
    if (status === 'downloading') {
      return <ProgressBar progress={progress} label={title} style={!isStacked && styles.bar} />;
    }
    if (status === 'available' || status === 'failed') {
      const buttonProps = {
        icon: status === 'failed' ? 'refresh' : 'download-outline',
        label: status === 'failed' ? t('common.retry') : t('topicDownload.download'),
        onPress: startDownload,
        testID: 'download-topic',
      } as const;
      return isStacked ? (
        <Button variant="secondary" {...buttonProps} />
      ) : (
        <IconButton color="primary" background="primaryTint" {...buttonProps} />
      );
    }
    if (isStacked) return null;
    return (
      <View style={styles.icon}>
        {status === 'complete' ? (
          <Icon name="cloud-done" size={26} color="complete" />
        ) : (
          <Icon name="cloud-offline-outline" size={26} />
        )}
      </View>
    );
  }

  return (
    <View style={[styles.container, !isStacked && styles.row]} testID={`topic-download-${status}`}>
      <View style={!isStacked && styles.text}>
        <LiveRegion>
          <AppText variant="label" fontSize={15} color={status === 'failed' ? 'danger' : 'text'}>
            {title}
          </AppText>
        </LiveRegion>
        <AppText variant="small" color="textSecondary">
          {getMessage()}
        </AppText>
      </View>
      {renderControl()}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    gap: SPACING.md,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, minHeight: SIZES.touchTarget, justifyContent: 'center' },
  bar: { width: '35%' },
  icon: { width: SIZES.touchTarget, alignItems: 'center' },
}));
