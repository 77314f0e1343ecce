import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ROLES } from '../../constants/study';
import { SPACING } from '../../constants/theme';
import type { Role } from '../../types/learner';
import type { IconName } from '../common/Icon';
import { OptionTile } from '../common/OptionTile';

const ROLE_ICONS: Record<Role, IconName> = {
  doctor: 'medkit',
  nurse: 'fitness',
  student: 'school',
  other: 'people',
};

interface RolePickerProps {
  value?: Role;
  onChange: (role: Role) => void;
}

export function RolePicker({ value, onChange }: RolePickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" style={styles.list}>
      {ROLES.map((role) => (
        <OptionTile
          key={role}
          icon={ROLE_ICONS[role]}
          label={t(`roles.${role}`)}
          description={t(`roleDescriptions.${role}`)}
          isSelected={role === value}
          onPress={() => onChange(role)}
          testID={`role-option-${role}`}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.sm } });
