import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toLocalDate } from '../../../domain/localDate';
import { useFormatters } from '../../../hooks/useFormatters';
import { useCatalog } from '../../../hooks/useStudyContext';
import { SettingsGroup } from './SettingsGroup';
import { ButtonRow, StaticRow } from './SettingsRows';

const DOCUMENTS = [
  { name: 'disclaimer', icon: 'information-circle' },
  { name: 'terms', icon: 'document-text' },
  { name: 'privacy', icon: 'shield-checkmark' },
  { name: 'credits', icon: 'heart' },
] as const;

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { version, publishedAt, terms } = useCatalog();

  return (
    <SettingsGroup title={t('profile.aboutGroup')}>
      {DOCUMENTS.map(({ name, icon }) => (
        <ButtonRow
          key={name}
          icon={icon}
          tone="neutral"
          label={t(`documents.${name}`)}
          onPress={() => navigation.navigate('Document', { name })}
          testID={`open-${name}`}
        />
      ))}
      <StaticRow
        icon="library"
        tone="neutral"
        label={t('profile.contentVersion')}
        value={String(version)}
        description={t('profile.contentSummary', {
          count: terms.length,
          date: formatDate(toLocalDate(publishedAt), { dateStyle: 'medium' }),
        })}
        testID="content-version"
      />
    </SettingsGroup>
  );
}
