import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ROLES } from '../../constants/study';
import type { Role } from '../../types/learner';
import type { IconName } from '../common/Icon';
import { OptionPicker } from './OptionPicker';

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
    <OptionPicker
      options={ROLES}
      describeOption={(role) => ({
        icon: ROLE_ICONS[role],
        label: t(`roles.${role}`),
        description: t(`roleDescriptions.${role}`),
      })}
      value={value}
      onChange={onChange}
      testIdPrefix="role-option"
    />
  );
}
