import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES } from '../../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface TextLinkProps {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  testID?: string;
}

export function TextLink({ label, onPress, isDisabled, testID }: TextLinkProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.link}
      testID={testID}
    >
      <AppText variant="small" weight="600" color="primary" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
