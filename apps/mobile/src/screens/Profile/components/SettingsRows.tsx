import { useFocusEffect } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Icon, type IconName } from '../../../components/common/Icon';
import { IconTile, type IconTileProps } from '../../../components/common/IconTile';
import { Touchable } from '../../../components/common/Touchable';
import type { LanguageCode } from '../../../constants/languages';
import { type ColorName, SPACING } from '../../../constants/theme';
import { useServices } from '../../../context/AppContext';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { SwitchIndicator } from './SwitchIndicator';

export interface RowProps extends IconTileProps {
  label: string;
  labelColor?: ColorName;
  value?: string;
  valueLanguage?: LanguageCode;
  description?: string;
  testID: string;
}

function RowContent({
  icon,
  tone,
  label,
  labelColor,
  value,
  valueLanguage,
  description,
  children,
}: PropsWithChildren<RowProps>): ReactElement {
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <>
      {!isNarrowWindow && <IconTile icon={icon} tone={tone} />}
      <View style={styles.content}>
        <View style={isNarrowWindow ? styles.labelColumn : styles.labelLine}>
          <AppText variant="label" fontSize={15} color={labelColor} style={styles.text}>
            {label}
          </AppText>
          {value !== undefined && (
            <AppText
              variant="small"
              color="textSecondary"
              language={valueLanguage}
              style={styles.text}
            >
              {value}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText variant="small" fontSize={13} color="textSecondary">
            {description}
          </AppText>
        )}
        {children}
      </View>
    </>
  );
}

export function StaticRow(rowProps: RowProps): ReactElement {
  return (
    <View accessible style={styles.row} testID={rowProps.testID}>
      <RowContent {...rowProps} />
    </View>
  );
}

interface ButtonRowProps extends RowProps {
  onPress: () => void;
  trailingIcon?: IconName;
}

export function ButtonRow({
  onPress,
  trailingIcon = 'chevron-forward',
  ...rowProps
}: ButtonRowProps): ReactElement {
  const { label, value, description, testID } = rowProps;
  return (
    <Touchable
      aria-label={value === undefined ? label : `${label}, ${value}`}
      accessibilityHint={description}
      onPress={() => onPress()}
      style={styles.row}
      testID={testID}
    >
      <RowContent {...rowProps} />
      <Icon name={trailingIcon} size={16} color="outline" />
    </Touchable>
  );
}

interface SheetRowProps extends RowProps {
  renderSheet: (closeSheet: () => void) => ReactElement;
}

export function SheetRow({ renderSheet, ...rowProps }: SheetRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  // A tab stays mounted after a notification opens Home, and its Modal would cover that screen.
  useFocusEffect(useCallback(() => () => setIsOpen(false), []));

  return (
    <>
      <ButtonRow {...rowProps} onPress={() => setIsOpen(true)} />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}

interface SwitchRowProps extends RowProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { haptics } = useServices();
  const isNarrowWindow = useIsNarrowWindow();
  const indicator = <SwitchIndicator isOn={isOn} />;

  function handlePress(): void {
    haptics.playFeedback('selection');
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      aria-label={rowProps.label}
      aria-checked={isOn}
      accessibilityHint={rowProps.description}
      onPress={handlePress}
      style={styles.row}
      testID={rowProps.testID}
    >
      <RowContent {...rowProps}>
        {isNarrowWindow && <View style={styles.stackedSwitch}>{indicator}</View>}
      </RowContent>
      {!isNarrowWindow && indicator}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 11,
  },
  content: { flex: 1 },
  // The value wraps below the label when they do not fit on one line.
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  labelColumn: { alignItems: 'flex-start' },
  stackedSwitch: { paddingVertical: SPACING.sm },
  text: { maxWidth: '100%' },
});
