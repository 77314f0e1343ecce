import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { Sheet } from '../../../components/common/Sheet';
import { TextLink } from '../../../components/common/TextLink';
import { RADII, SIZES, SPACING } from '../../../constants/theme';
import {
  DEFAULT_TYPEFACE,
  MAXIMUM_FIXED_AREA_FONT_SCALE,
  TEXT_VARIANTS,
} from '../../../constants/typography';
import { useTheme } from '../../../context/AppearanceContext';
import { useLearnerStore, useNoticeStore } from '../../../context/storeHooks';
import {
  createResetChange,
  isResetConfirmation,
  RESET_CONFIRMATION_WORD,
} from '../../../domain/progressReset';
import { createStyles } from '../../../hooks/createStyles';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

interface ResetSheetProps {
  onClose: () => void;
  onOpenBackup: () => void;
}

export function ResetSheet({ onClose, onOpenBackup }: ResetSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const saveChange = useLearnerStore((state) => state.saveChange);
  const showNotice = useNoticeStore((state) => state.showNotice);
  const { control, handleSubmit, formState } = useForm({ defaultValues: { confirmation: '' } });
  const {
    field: { value, onChange, onBlur },
    fieldState: { invalid: hasError },
  } = useController({ control, name: 'confirmation', rules: { validate: isResetConfirmation } });
  const errorMessage = t('reset.mismatch', { word: RESET_CONFIRMATION_WORD });
  useAnnouncement(hasError ? errorMessage : undefined);
  const inputLabel = t('reset.inputLabel', { word: RESET_CONFIRMATION_WORD });

  const submitForm = handleSubmit(async () => {
    if (!(await saveChange(createResetChange))) return;
    showNotice({ messageKey: 'reset.done', tone: 'success' });
    onClose();
  });

  // The footer stays above the keyboard.
  const footer = (
    <>
      <View style={styles.field}>
        <AppText aria-hidden variant="small" weight="600">
          {inputLabel}
        </AppText>
        <TextInput
          aria-label={inputLabel}
          value={value}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          keyboardType="ascii-capable"
          enterKeyHint="done"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          maxFontSizeMultiplier={MAXIMUM_FIXED_AREA_FONT_SCALE}
          onChangeText={onChange}
          onBlur={onBlur}
          onSubmitEditing={() => void submitForm()}
          style={[styles.input, hasError && styles.invalidInput]}
          testID="reset-input"
        />
      </View>
      {hasError && (
        <AppText role="alert" variant="small" color="danger" style={styles.error}>
          {errorMessage}
        </AppText>
      )}
      <Button
        variant="danger"
        label={t('reset.confirm')}
        isDisabled={!formState.isValid}
        isLoading={formState.isSubmitting}
        onPress={() => void submitForm()}
        testID="reset-confirm"
      />
    </>
  );

  return (
    <Sheet title={t('reset.title')} onClose={onClose} footer={footer}>
      <Banner
        icon="warning"
        tone="danger"
        isAnnounced={false}
        title={t('reset.warningTitle')}
        message={t('reset.warning')}
      />
      <TextLink label={t('reset.backUpFirst')} onPress={onOpenBackup} />
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: 6, marginTop: -SPACING.sm, marginBottom: SPACING.sm },
  input: {
    minHeight: SIZES.buttonHeight,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.group,
    borderWidth: 1.5,
    borderColor: colors.outline,
    fontFamily: DEFAULT_TYPEFACE.families[600],
    fontSize: TEXT_VARIANTS.subheading.fontSize,
    letterSpacing: 2,
    textAlign: 'center',
    color: colors.text,
  },
  error: { marginTop: -SPACING.sm, marginBottom: SPACING.sm },
  invalidInput: { borderColor: colors.danger },
}));
