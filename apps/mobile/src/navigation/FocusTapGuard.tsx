import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';

import { TapGuardView } from '../components/common/TapGuardView';

export function FocusTapGuard({ children }: PropsWithChildren): ReactElement {
  return <TapGuardView isFocused={useIsFocused()}>{children}</TapGuardView>;
}
