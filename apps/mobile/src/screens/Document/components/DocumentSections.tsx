import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Icon, type IconName } from '../../../components/common/Icon';
import type { LanguageCode } from '../../../constants/languages';
import { RADII, SPACING } from '../../../constants/theme';
import { createStyles } from '../../../hooks/createStyles';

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
  const styles = useStyles();
  return (
    <View style={styles.sections}>
      {sections.map(({ icon, title, body, attribution }) => (
        <Card key={title} style={styles.section}>
          <View style={styles.header}>
            <View style={styles.iconTile}>
              <Icon name={icon} size={18} color="primary" />
            </View>
            <AppText role="heading" variant="label" language={titleLanguage} style={styles.title}>
              {title}
            </AppText>
          </View>
          <AppText fontSize={15} color="textSecondary">
            {body}
          </AppText>
          {attribution !== undefined && (
            <AppText variant="caption" weight="400" color="textSecondary" language="en">
              {attribution}
            </AppText>
          )}
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  sections: { gap: SPACING.md },
  section: { alignItems: 'flex-start', gap: SPACING.sm },
  header: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  iconTile: {
    width: 32,
    height: 32,
    borderRadius: RADII.chip,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryTint,
  },
  title: { flexShrink: 1 },
}));
