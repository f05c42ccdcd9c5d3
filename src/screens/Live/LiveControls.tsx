import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SurfaceCondition } from '../../api/limits/surfaces';
import { SurfaceIcon } from '../../components/artwork/SurfaceIcon';
import { formatCondition, formatWetness, SURFACE_LABELS } from '../../components/format';
import { ChevronRightIcon, ChevronUpIcon, SmartphoneIcon } from '../../components/icons';
import { Text } from '../../components/Text';
import { RADII, SPACING, TOUCH_TARGETS, useColors } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../components/useAnnouncement';

interface ControlTextProps {
  title: string;
  detail: ReactNode;
}

function ControlText({ title, detail }: ControlTextProps): ReactElement {
  const lineProps = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.2 };
  return (
    <View style={styles.text}>
      <Text variant="title" {...lineProps}>
        {title}
      </Text>
      {detail !== null && (
        <Text variant="caption" color="textMuted" {...lineProps}>
          {detail}
        </Text>
      )}
    </View>
  );
}

interface SurfaceChipProps {
  condition: SurfaceCondition;
  onPress: () => void;
}

export function SurfaceChip({ condition, onPress }: SurfaceChipProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={`Surface: ${formatCondition(condition)}`}
      onPress={onPress}
      style={[styles.control, { backgroundColor: colors.controlBackground }]}
    >
      <SurfaceIcon surface={condition.surface} color={colors.grip} size={30} />
      <ControlText title={SURFACE_LABELS[condition.surface]} detail={formatWetness(condition)} />
      <ChevronUpIcon color={colors.textMuted} size={22} />
    </Touchable>
  );
}

interface MountPromptProps extends ControlTextProps {
  onPress: () => void;
}

/** Offers the fix for a phone that has moved or a dial that is off. */
export function MountPrompt({ onPress, ...text }: MountPromptProps): ReactElement {
  const colors = useColors();
  useAnnouncement(text.title);
  return (
    <Touchable
      onPress={onPress}
      style={[
        styles.control,
        styles.prompt,
        { backgroundColor: colors.cardBackground, borderColor: colors.warning },
      ]}
    >
      <SmartphoneIcon color={colors.warning} size={28} />
      <ControlText {...text} />
      <ChevronRightIcon color={colors.textMuted} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: {
    alignItems: 'center',
    borderRadius: RADII.button,
    flexDirection: 'row',
    flexGrow: 1,
    gap: SPACING.sm,
    minHeight: TOUCH_TARGETS.driving,
    paddingHorizontal: SPACING.md,
  },
  prompt: { borderWidth: 2 },
  text: { flex: 1 },
});
