import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useUiLanguage } from '../../context/AppearanceContext';
import { findCoverTerm } from '../../domain/catalogIndex';
import { getTopicTitle } from '../../domain/termText';
import type { TopicProgress } from '../../domain/topicProgress';
import { useCatalog } from '../../hooks/useStudyContext';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';
import { ThumbnailRow } from './ThumbnailRow';

interface TopicRowProps extends TopicProgress {
  /** Replaces the default navigation. */
  onPress?: () => void;
}

/** A list row that opens Topic detail. */
export function TopicRow({ topic, learnedCount, termCount, onPress }: TopicRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const catalog = useCatalog();
  const title = getTopicTitle(topic, useUiLanguage());
  const progressLabel = t('common.termsLearned', { learned: learnedCount, count: termCount });
  return (
    <ThumbnailRow
      pictureTerm={findCoverTerm(catalog, topic)}
      label={`${title}, ${progressLabel}`}
      onPress={onPress ?? (() => navigation.navigate('TopicDetail', { topicId: topic.id }))}
      testID={`topic-row-${topic.id}`}
    >
      <AppText variant="label" fontSize={15} style={styles.title}>
        {title}
      </AppText>
      <View aria-hidden style={styles.progress}>
        <ProgressBar
          progress={learnedCount / Math.max(1, termCount)}
          label={progressLabel}
          style={styles.bar}
        />
        <AppText variant="caption" weight="400" color="textSecondary" language="en">
          {learnedCount}/{termCount}
        </AppText>
      </View>
    </ThumbnailRow>
  );
}

const styles = StyleSheet.create({
  title: { alignSelf: 'stretch' },
  progress: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: SPACING.xs,
  },
  bar: { flex: 1, height: 6 },
});
