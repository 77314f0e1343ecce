import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { IconName } from '../common/Icon';
import { OptionTile } from '../common/OptionTile';

export interface PickerProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

interface OptionPickerProps<Value> extends Omit<PickerProps<Value>, 'value'> {
  value: Value | undefined;
  options: readonly Value[];
  testIdPrefix?: string;
  describeOption: (option: Value) => { label: string; description?: string; icon?: IconName };
}

export function OptionPicker<Value extends string | number>({
  options,
  describeOption,
  testIdPrefix = 'option',
  value,
  onChange,
}: OptionPickerProps<Value>): ReactElement {
  return (
    <View role="radiogroup" style={styles.list}>
      {options.map((option) => (
        <OptionTile
          key={option}
          {...describeOption(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
          testID={`${testIdPrefix}-${option}`}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.sm } });
