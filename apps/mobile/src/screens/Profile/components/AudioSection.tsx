import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { SettingSheet } from '../../../components/settings/SettingSheet';
import { OptionPicker } from '../../../components/settings/OptionPicker';
import { SPEECH_ACCENTS } from '../../../constants/study';
import { useLearnerStore, useSetting } from '../../../context/storeHooks';
import { useReadAloud } from '../../../hooks/useReadAloud';
import { SettingsGroup } from './SettingsGroup';
import { SheetRow, SwitchRow } from './SettingsRows';

const SAMPLE_SENTENCE = 'Good morning. Can I check your heart rate and blood pressure?';

const ACCENT_MESSAGE_KEYS = {
  'en-GB': 'accents.uk',
  'en-US': 'accents.us',
  'en-CA': 'accents.canada',
  'en-AU': 'accents.australia',
} as const;

interface AccentSheetProps {
  onClose: () => void;
}

function AccentSheet({ onClose }: AccentSheetProps): ReactElement {
  const { t } = useTranslation();
  const readAloud = useReadAloud();
  const speechAccent = useSetting('speechAccent');
  const updateSettings = useLearnerStore((state) => state.updateSettings);

  const footer = (
    <>
      <Button
        variant="secondary"
        icon="volume-high"
        label={t('profile.accentSample')}
        onPress={() => void readAloud(SAMPLE_SENTENCE)}
      />
      <Button label={t('common.done')} onPress={onClose} />
    </>
  );

  return (
    <SettingSheet
      title={t('profile.accent')}
      hint={t('profile.accentHint')}
      onClose={onClose}
      footer={footer}
    >
      <OptionPicker
        options={SPEECH_ACCENTS}
        describeOption={(accent) => ({ label: t(ACCENT_MESSAGE_KEYS[accent]) })}
        value={speechAccent}
        onChange={(accent) => void updateSettings({ speechAccent: accent })}
      />
    </SettingSheet>
  );
}

export function AudioSection(): ReactElement {
  const { t } = useTranslation();
  const autoplayAudio = useSetting('autoplayAudio');
  const speechAccent = useSetting('speechAccent');
  const updateSettings = useLearnerStore((state) => state.updateSettings);

  return (
    <SettingsGroup title={t('profile.audioGroup')}>
      <SwitchRow
        icon="volume-high"
        label={t('profile.autoplay')}
        description={t('profile.autoplayHint')}
        isOn={autoplayAudio}
        onChange={(isOn) => void updateSettings({ autoplayAudio: isOn })}
        testID="setting-autoplayAudio"
      />
      <SheetRow
        icon="chatbubble-ellipses"
        label={t('profile.accent')}
        value={t(ACCENT_MESSAGE_KEYS[speechAccent])}
        renderSheet={(closeSheet) => <AccentSheet onClose={closeSheet} />}
        testID="setting-speechAccent"
      />
    </SettingsGroup>
  );
}
