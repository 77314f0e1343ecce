import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguagePicker } from '../../../components/settings/LanguagePicker';
import { OptionPicker } from '../../../components/settings/OptionPicker';
import { LANGUAGES } from '../../../constants/languages';
import { THEME_PREFERENCES } from '../../../constants/study';
import { useLearnerStore } from '../../../context/storeHooks';
import { ChoiceRow } from './ChoiceRow';
import { SettingsGroup } from './SettingsGroup';

const THEME_ICONS = { system: 'phone-portrait', light: 'sunny', dark: 'moon' } as const;

export function DisplaySection(): ReactElement {
  const { t } = useTranslation();
  const { uiLanguage, translationLanguage, theme } = useLearnerStore(
    (state) => state.learner.settings,
  );

  return (
    <SettingsGroup title={t('profile.displayGroup')}>
      <ChoiceRow
        settingName="uiLanguage"
        icon="globe-outline"
        tone="success"
        label={t('profile.uiLanguage')}
        value={LANGUAGES[uiLanguage].nativeName}
        renderPicker={(pickerProps) => <LanguagePicker {...pickerProps} />}
      />
      <ChoiceRow
        settingName="translationLanguage"
        icon="language"
        tone="success"
        label={t('profile.translationLanguage')}
        value={LANGUAGES[translationLanguage].nativeName}
        valueLanguage={translationLanguage}
        hint={t('profile.translationHint')}
        renderPicker={(pickerProps) => <LanguagePicker {...pickerProps} />}
      />
      <ChoiceRow
        settingName="theme"
        icon="contrast"
        tone="success"
        label={t('profile.theme')}
        value={t(`themes.${theme}`)}
        renderPicker={(pickerProps) => (
          <OptionPicker
            {...pickerProps}
            options={THEME_PREFERENCES}
            describeOption={(name) => ({ icon: THEME_ICONS[name], label: t(`themes.${name}`) })}
          />
        )}
      />
    </SettingsGroup>
  );
}
