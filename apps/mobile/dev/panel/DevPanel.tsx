import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../src/components/common/AppText';
import { Button } from '../../src/components/common/Button';
import { Sheet } from '../../src/components/common/Sheet';
import { SIZES, SPACING } from '../../src/constants/theme';
import { useLearnerStore } from '../../src/context/storeHooks';
import { useToday } from '../../src/hooks/useStudyContext';
import { devRuntimeStore, relaunchApp } from '../devRuntime';
import { installTestLearner, simulateFreshInstall } from '../devServices';
import { devSettingsSchema, devSettingsStore } from '../devSettings';
import { TEST_LEARNER_NAMES } from '../testLearners';

const SWITCHES = [
  { name: 'catalog', title: 'Catalog server' },
  { name: 'billing', title: 'Billing outcome' },
  { name: 'notifications', title: 'Notification permission' },
  { name: 'storage', title: 'Storage' },
] as const;

interface ChoiceGroupProps<Choice extends string> {
  title: string;
  choices: readonly Choice[];
  selectedChoice?: Choice;
  onSelect: (choice: Choice) => void;
}

function ChoiceGroup<Choice extends string>({
  title,
  choices,
  selectedChoice,
  onSelect,
}: ChoiceGroupProps<Choice>): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <AppText variant="label" language="en" style={styles.title}>
        {title}
      </AppText>
      {choices.map((choice) => (
        <Button
          key={choice}
          label={choice}
          variant={choice === selectedChoice ? 'primary' : 'secondary'}
          onPress={() => onSelect(choice)}
          style={styles.choice}
        />
      ))}
    </View>
  );
}

interface DevPanelProps {
  onClose: () => void;
}

export function DevPanel({ onClose }: DevPanelProps): ReactElement {
  const devSettings = useStore(devSettingsStore);
  const billing = useStore(devRuntimeStore, (state) => state.services?.billing);
  const { uiLanguage, translationLanguage, theme } = useLearnerStore(
    (state) => state.learner.settings,
  );
  const today = useToday();

  return (
    <Sheet title="Dev panel" onClose={onClose}>
      <ChoiceGroup
        title="Test learner (replaces all progress)"
        choices={['fresh-install', ...TEST_LEARNER_NAMES]}
        onSelect={(name) =>
          void relaunchApp((services) =>
            name === 'fresh-install'
              ? simulateFreshInstall(services)
              : installTestLearner(services, name, { uiLanguage, translationLanguage, theme }),
          )
        }
      />
      <ChoiceGroup
        title={`Date: ${today}`}
        choices={['-1', '+1', '+7', '+21', 'today']}
        onSelect={(choice) =>
          devSettingsStore.setState({
            dayOffset: choice === 'today' ? 0 : devSettings.dayOffset + Number(choice),
          })
        }
      />
      {SWITCHES.map(({ name, title }) => (
        <ChoiceGroup
          key={name}
          title={title}
          choices={devSettingsSchema.shape[name].options}
          selectedChoice={devSettings[name]}
          onSelect={(choice) => devSettingsStore.setState({ [name]: choice })}
        />
      ))}
      <ChoiceGroup
        title="Store event"
        choices={['approve-yearly', 'refund']}
        onSelect={(event) => billing?.setOwnedProduct(event === 'refund' ? undefined : 'yearly')}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  title: { width: '100%' },
  choice: { minHeight: SIZES.touchTarget },
});
