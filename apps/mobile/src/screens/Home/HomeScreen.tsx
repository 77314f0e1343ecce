import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TopicRow } from '../../components/cards/TopicRow';
import { Banner } from '../../components/common/Banner';
import { ListCard } from '../../components/common/Card';
import { Screen } from '../../components/common/Screen';
import { SectionTitle } from '../../components/common/SectionTitle';
import { useEnvironmentStore } from '../../context/storeHooks';
import { getHomeOverview } from '../../domain/homeOverview';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useStudyContext } from '../../hooks/useStudyContext';
import { GameOfDayCard } from './components/GameOfDayCard';
import { HomeHeader } from './components/HomeHeader';
import { TodayCard } from './components/TodayCard';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useStudyContext();
  const isOnline = useEnvironmentStore((environment) => environment.isOnline);
  const { state, plan, streakLength, topics } = useMemo(() => getHomeOverview(context), [context]);
  const isShortWindow = useIsShortWindow();
  const todayCard = <TodayCard state={state} plan={plan} />;

  return (
    <Screen>
      <HomeHeader now={context.now} streakLength={streakLength} />
      {/* In a short window, a banner would push the main action below the fold. */}
      {isShortWindow && todayCard}
      {state === 'brokenStreak' && (
        <Banner
          icon="flame-outline"
          tone="warning"
          title={t('home.brokenStreakTitle')}
          message={t('home.brokenStreakMessage')}
        />
      )}
      {state === 'afterGap' && (
        <Banner
          icon="sunny"
          tone="success"
          title={t('home.afterGapTitle')}
          message={t('home.afterGapMessage')}
        />
      )}
      {!isShortWindow && todayCard}
      {!isOnline && <Banner icon="cloud-offline" tone="neutral" message={t('home.offline')} />}
      {state === 'firstDay' && (
        <Banner icon="bulb" tone="primary" message={t('home.firstDayMessage')} />
      )}
      <GameOfDayCard />
      <View>
        <SectionTitle
          title={t('home.yourTopics')}
          link={{
            label: t('home.seeAll'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Topics' }),
          }}
        />
        <ListCard>
          {topics.map((progress) => (
            <TopicRow key={progress.topic.id} {...progress} />
          ))}
        </ListCard>
      </View>
    </Screen>
  );
}
