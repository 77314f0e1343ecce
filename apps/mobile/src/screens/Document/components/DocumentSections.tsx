import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import type { IconName } from '../../../components/common/Icon';
import { IconTile } from '../../../components/common/IconTile';
import type { LanguageCode } from '../../../constants/languages';
import { SPACING } from '../../../constants/theme';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';

interface DocumentSection {
  icon: IconName;
  title: string;
  body: string;
  /** A copyright and licence line, which stays in English. */
  attribution?: string;
}

interface DocumentSectionsProps {
  sections: DocumentSection[];
  titleLanguage?: LanguageCode;
}

export function DocumentSections({ sections, titleLanguage }: DocumentSectionsProps): ReactElement {
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <View style={styles.sections}>
      {sections.map(({ icon, title, body, attribution }) => (
        <Card key={title} style={styles.section}>
          <View style={styles.header}>
            {!isNarrowWindow && <IconTile icon={icon} />}
            <AppText role="heading" variant="label" language={titleLanguage} style={styles.title}>
              {title}
            </AppText>
          </View>
          <AppText fontSize={isNarrowWindow ? 14 : 15} color="textSecondary">
            {body}
          </AppText>
          {attribution !== undefined && (
            <AppText
              variant="caption"
              weight="400"
              color="textSecondary"
              language="en"
              align="language"
            >
              {attribution}
            </AppText>
          )}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.md },
  section: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flexShrink: 1 },
});
