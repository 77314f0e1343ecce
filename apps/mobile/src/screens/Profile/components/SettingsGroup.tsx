import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { ListCard } from '../../../components/common/Card';
import { SectionTitle } from '../../../components/common/SectionTitle';
import { createStyles } from '../../../hooks/createStyles';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';

/** Aligns a separator with the labels of the rows. */
const SEPARATOR_INSET = 62;

interface SettingsGroupProps extends PropsWithChildren {
  title: string;
}

export function SettingsGroup({ title, children }: SettingsGroupProps): ReactElement {
  const styles = useStyles();
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <View>
      <SectionTitle title={title} />
      <ListCard style={styles.card}>
        {Children.map(
          children,
          (row, rowIndex) =>
            row && (
              <>
                {rowIndex > 0 && (
                  <View style={styles.separator}>
                    {!isNarrowWindow && <View style={styles.separatorInset} />}
                    <View style={styles.separatorLine} />
                  </View>
                )}
                {row}
              </>
            ),
        )}
      </ListCard>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { paddingVertical: 2 },
  separator: { height: 1, flexDirection: 'row' },
  separatorInset: { width: SEPARATOR_INSET },
  separatorLine: { flex: 1, backgroundColor: colors.neutralTint },
}));
