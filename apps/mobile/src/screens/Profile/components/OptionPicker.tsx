import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../../components/common/Icon';
import { OptionTile } from '../../../components/common/OptionTile';
import { SPACING } from '../../../constants/theme';
import type { PickerProps } from './ChoiceRow';

interface OptionPickerProps<Value> extends PickerProps<Value> {
  options: readonly Value[];
  describeOption: (option: Value) => { label: string; description?: string; icon?: IconName };
}

export function OptionPicker<Value extends string | number>({
  options,
  describeOption,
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
          testID={`option-${option}`}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.sm } });
