import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationBar } from '../../components/common/NavigationBar';
import { PageTitle } from '../../components/common/PageTitle';
import { Screen } from '../../components/common/Screen';
import { DisclaimerPoints } from '../../components/settings/DisclaimerPoints';
import type { DocumentName, RootScreenProps } from '../../types/navigation';
import { DocumentSections } from './components/DocumentSections';
import { CREDITS, PRIVACY_SECTIONS, TERMS_SECTIONS } from './documentContents';

interface DocumentBodyProps {
  name: DocumentName;
}

function DocumentBody({ name }: DocumentBodyProps): ReactElement {
  const { t } = useTranslation();
  switch (name) {
    case 'terms':
      return (
        <DocumentSections
          sections={TERMS_SECTIONS.map(({ key, icon }) => ({
            icon,
            title: t(`termsOfUse.${key}Title`),
            body: t(`termsOfUse.${key}Body`),
          }))}
        />
      );
    case 'privacy':
      return (
        <DocumentSections
          sections={PRIVACY_SECTIONS.map(({ key, icon }) => ({
            icon,
            title: t(`privacyPolicy.${key}Title`),
            body: t(`privacyPolicy.${key}Body`),
          }))}
        />
      );
    case 'credits':
      return (
        <DocumentSections
          titleLanguage="en"
          sections={CREDITS.map(({ key, ...credit }) => ({ ...credit, body: t(`credits.${key}`) }))}
        />
      );
    case 'disclaimer':
      return <DisclaimerPoints />;
  }
}

export function DocumentScreen({ route }: RootScreenProps<'Document'>): ReactElement {
  const { t } = useTranslation();
  const { name } = route.params;
  return (
    <Screen header={<NavigationBar />} testID="document-screen">
      <PageTitle title={t(`documents.${name}`)} subtitle={t(`documentSummaries.${name}`)} />
      <DocumentBody name={name} />
    </Screen>
  );
}
