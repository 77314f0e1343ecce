import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TermPicture } from '../../../components/cards/TermPicture';
import { AppText } from '../../../components/common/AppText';
import { Banner } from '../../../components/common/Banner';
import { Card } from '../../../components/common/Card';
import { FittedText } from '../../../components/common/FittedText';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { SectionTitle } from '../../../components/common/SectionTitle';
import { RADII, SPACING } from '../../../constants/theme';
import { useUiLanguage } from '../../../context/AppearanceContext';
import { findCoverTerm } from '../../../domain/catalogIndex';
import { getTopicTitle } from '../../../domain/termText';
import { isTopicFinished, type TopicProgress } from '../../../domain/topicProgress';
import { useFormatters } from '../../../hooks/useFormatters';
import { useGroupName } from '../../../hooks/useGroupName';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { useCatalog } from '../../../hooks/useStudyContext';
import { TopicDownloadRow } from './TopicDownloadRow';

interface TopicHeaderProps {
  progress: TopicProgress;
}

export function TopicHeader({ progress }: TopicHeaderProps): ReactElement {
  const { topic, learnedCount, termCount } = progress;
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const getGroupName = useGroupName();
  const isShortWindow = useIsShortWindow();
  const isNarrowWindow = useIsNarrowWindow();
  const title = getTopicTitle(topic, useUiLanguage());
  const coverTerm = findCoverTerm(useCatalog(), topic);
  const learnedRatio = learnedCount / termCount;
  const progressLabel = t('common.termsLearned', { learned: learnedCount, count: termCount });
  const isFinished = isTopicFinished(progress);

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        {coverTerm && !isNarrowWindow && (
          <TermPicture
            term={coverTerm}
            thumbnailWidth={isShortWindow ? 88 : 132}
            style={styles.cover}
          />
        )}
        <View style={styles.text}>
          <AppText variant="caption" color="primary">
            {getGroupName(topic.group)}
          </AppText>
          <FittedText role="heading" variant={isShortWindow ? 'subheading' : 'heading'}>
            {title}
          </FittedText>
        </View>
      </View>
      {isFinished && (
        <Banner
          icon="trophy"
          tone="success"
          title={t('topicDetail.finishedTitle')}
          message={t('topicDetail.finishedMessage')}
        />
      )}
      <View style={styles.summary}>
        <Card style={styles.card}>
          {/* The progress bar announces both values. */}
          <View aria-hidden style={styles.progressRow}>
            <AppText variant="label" fontSize={15} style={styles.text}>
              {progressLabel}
            </AppText>
            {!isNarrowWindow && (
              <AppText variant="label" weight="700" color={isFinished ? 'success' : 'primary'}>
                {formatPercent(learnedRatio)}
              </AppText>
            )}
          </View>
          <ProgressBar progress={learnedRatio} label={progressLabel} style={styles.bar} />
          <TopicDownloadRow topicId={topic.id} />
        </Card>
        <SectionTitle title={t('topicDetail.terms')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg, paddingTop: SPACING.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  cover: { borderRadius: RADII.card },
  text: { flex: 1, gap: 2 },
  summary: { gap: SPACING.sm },
  card: { gap: SPACING.sm, paddingBottom: SPACING.md },
  progressRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  bar: { marginBottom: SPACING.sm },
});
