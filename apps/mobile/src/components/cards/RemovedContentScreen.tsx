import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';
import { NavigationBar } from '../common/NavigationBar';
import { Screen } from '../common/Screen';
import { StateView } from '../common/StateView';

interface RemovedContentScreenProps {
  title: string;
}

/** Replaces the screen of a topic or term that a catalog update removed. */
export function RemovedContentScreen({ title }: RemovedContentScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const footer = (
    <Button
      label={t('topics.browseAll')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Topics' }, { pop: true })}
    />
  );
  return (
    <Screen header={<NavigationBar />} footer={footer} testID="removed-content">
      <StateView icon="archive" title={title} message={t('topicDetail.removedMessage')} />
    </Screen>
  );
}
