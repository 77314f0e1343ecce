import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { createStyles } from '../../hooks/createStyles';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { AppText } from '../common/AppText';
import { DirectionView } from '../common/DirectionView';
import { IconButton } from '../common/IconButton';
import { LiveRegion } from '../common/LiveRegion';
import { OptionTile } from '../common/OptionTile';

const PRESETS = [
  { name: 'morning', time: '07:00' },
  { name: 'midday', time: '12:30' },
  { name: 'evening', time: '19:00' },
  { name: 'night', time: '22:00' },
] as const;

const PRESET_MINIMUM_WIDTH = 130;

const UNITS = { hour: { step: 1, modulus: 24 }, minute: { step: 5, modulus: 60 } };

interface TimeStepperProps {
  unit: keyof typeof UNITS;
  /** Two digits. */
  value: string;
  onChange: (value: string) => void;
}

function TimeStepper({ unit, value, onChange }: TimeStepperProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { step, modulus } = UNITS[unit];

  function addOffset(offset: number): void {
    onChange(String((Number(value) + offset + modulus) % modulus).padStart(2, '0'));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-up"
        color="primary"
        label={t(`timePicker.${unit}Later`)}
        onPress={() => addOffset(step)}
      />
      <View style={styles.digits}>
        <LiveRegion>
          <AppText
            variant="display"
            language="en"
            align="center"
            color="primary"
            style={styles.digitText}
          >
            {value}
          </AppText>
        </LiveRegion>
      </View>
      <IconButton
        icon="chevron-down"
        color="primary"
        label={t(`timePicker.${unit}Earlier`)}
        onPress={() => addOffset(-step)}
      />
    </View>
  );
}

interface TimePickerProps {
  /** Formatted HH:mm. */
  value: string;
  onChange: (time: string) => void;
}

export function TimePicker({ value, onChange }: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const { fontScale } = useWindowDimensions();
  const hour = value.slice(0, 2);
  const minute = value.slice(3);
  return (
    <View style={styles.picker}>
      <DirectionView direction="ltr" style={styles.clock}>
        <TimeStepper
          unit="hour"
          value={hour}
          onChange={(newHour) => onChange(`${newHour}:${minute}`)}
        />
        <AppText aria-hidden variant="display" language="en" color="textSecondary">
          :
        </AppText>
        <TimeStepper
          unit="minute"
          value={minute}
          onChange={(newMinute) => onChange(`${hour}:${newMinute}`)}
        />
      </DirectionView>
      <View role="radiogroup" style={styles.presets}>
        {PRESETS.map(({ name, time }) => (
          <OptionTile
            key={name}
            label={t(`timePicker.${name}`)}
            description={isShortWindow ? undefined : time}
            isSelected={time === value}
            onPress={() => onChange(time)}
            style={[styles.preset, { flexBasis: PRESET_MINIMUM_WIDTH * fontScale }]}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  picker: { gap: SPACING.sm },
  clock: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  stepper: { alignItems: 'center' },
  digits: {
    minWidth: 88,
    padding: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.primaryTint,
  },
  digitText: { fontVariant: ['tabular-nums'] },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  preset: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
}));
