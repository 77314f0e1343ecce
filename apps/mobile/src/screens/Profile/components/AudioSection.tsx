import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Sheet } from '../../../components/common/Sheet';
import { SPEECH_ACCENTS } from '../../../constants/study';
import { useServices } from '../../../context/AppContext';
import { useLearnerStore, useNoticeStore, useSetting } from '../../../context/storeHooks';
import { OptionPicker } from './OptionPicker';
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
  const { speech } = useServices();
  const speechAccent = useSetting('speechAccent');
  const updateSettings = useLearnerStore((state) => state.updateSettings);
  const showNotice = useNoticeStore((state) => state.showNotice);

  useEffect(() => () => speech.stopSpeaking(), [speech]);

  function speakSample(): void {
    speech
      .speakText(SAMPLE_SENTENCE, speechAccent)
      .catch(() => showNotice({ messageKey: 'errors.speechFailed', tone: 'danger' }));
  }

  const footer = (
    <>
      <Button
        variant="secondary"
        icon="volume-high"
        label={t('profile.accentSample')}
        onPress={speakSample}
      />
      <Button label={t('common.done')} onPress={onClose} />
    </>
  );

  return (
    <Sheet title={t('profile.accent')} onClose={onClose} footer={footer}>
      <AppText variant="small" color="textSecondary">
        {t('profile.accentHint')}
      </AppText>
      <OptionPicker
        options={SPEECH_ACCENTS}
        describeOption={(accent) => ({ label: t(ACCENT_MESSAGE_KEYS[accent]) })}
        value={speechAccent}
        onChange={(accent) => void updateSettings({ speechAccent: accent })}
      />
    </Sheet>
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
