import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useServices } from '../../context/AppContext';
import type { Example } from '../../domain/termText';
import { createStyles } from '../../hooks/createStyles';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useReadAloud } from '../../hooks/useReadAloud';
import { IconButton } from '../common/IconButton';
import { ExampleText } from './ExampleText';

interface ExampleSentenceProps {
  example: Example;
}

/** An example with a button that reads it aloud in the phone's voice. */
export function ExampleSentence({ example }: ExampleSentenceProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { speech } = useServices();
  const readAloud = useReadAloud();
  const isNarrowWindow = useIsNarrowWindow();
  const [isSpeaking, setIsSpeaking] = useState(false);

  async function readExample(): Promise<void> {
    setIsSpeaking(true);
    await readAloud(example.text);
    setIsSpeaking(false);
  }

  const readButton = (
    <IconButton
      icon={isSpeaking ? 'stop-circle' : 'volume-medium-outline'}
      label={isSpeaking ? t('card.stopReading') : t('card.readAloud')}
      color="primary"
      onPress={() => (isSpeaking ? speech.stopSpeaking() : void readExample())}
      style={styles.button}
    />
  );

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <ExampleText example={example} action={isNarrowWindow && readButton} />
      </View>
      {!isNarrowWindow && readButton}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  text: { flex: 1 },
  button: { marginStart: 'auto', marginEnd: -SPACING.sm },
}));
