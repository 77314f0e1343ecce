import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Sheet } from '../../../components/common/Sheet';

interface LeaveConfirmationProps {
  isEnabled: boolean;
}

/** Intercepts every action that removes the screen, including Android's back button. */
export function LeaveConfirmation({ isEnabled }: LeaveConfirmationProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();
  usePreventRemove(isEnabled, ({ data }) => setPendingAction(data.action));
  if (!pendingAction) return null;

  const closeSheet = (): void => setPendingAction(undefined);
  const leaveGame = (): void => {
    closeSheet();
    navigation.dispatch(pendingAction);
  };
  const footer = (
    <>
      <Button label={t('game.keepPlaying')} onPress={closeSheet} testID="game-keep-playing" />
      <Button variant="secondary" label={t('game.leave')} onPress={leaveGame} testID="game-leave" />
    </>
  );
  return (
    <Sheet title={t('game.leaveTitle')} onClose={closeSheet} footer={footer}>
      <AppText color="textSecondary">{t('game.leaveMessage')}</AppText>
    </Sheet>
  );
}
