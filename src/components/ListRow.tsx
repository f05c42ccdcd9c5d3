import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChevronRightIcon, type Icon } from './icons';
import { Text } from './Text';
import { RADII, SPACING, TOUCH_TARGETS, useColors, type ColorName } from './theme';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  detail?: string;
  icon?: Icon;
  iconColor?: ColorName;
  titleColor?: ColorName;
}

function RowContent({
  title,
  detail,
  icon: RowIcon,
  iconColor = 'textMuted',
  titleColor = 'text',
}: RowContentProps): ReactElement {
  const colors = useColors();
  return (
    <>
      {RowIcon && <RowIcon color={colors[iconColor]} size={24} />}
      <View style={styles.text}>
        <Text variant="strong" color={titleColor}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        )}
      </View>
    </>
  );
}

export function InfoRow(content: RowContentProps): ReactElement {
  return (
    <View accessible style={[styles.row, styles.topAligned]}>
      <RowContent {...content} />
    </View>
  );
}

interface ListRowProps extends RowContentProps {
  onPress: () => void;
  /** Replaces the chevron; null shows nothing. */
  accessory?: ReactNode;
}

export function ListRow({ onPress, accessory, ...content }: ListRowProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <RowContent {...content} />
      {accessory === undefined ? (
        <ChevronRightIcon color={colors.textMuted} size={20} />
      ) : (
        accessory
      )}
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
  size?: keyof typeof TOUCH_TARGETS;
}

/** The whole row is the switch, so that a gloved hand can hit it. */
export function SwitchRow({
  isOn,
  onChange,
  isDisabled = false,
  size = 'button',
  ...content
}: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-label={content.title}
      aria-checked={isOn}
      accessibilityHint={content.detail}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={[styles.row, { minHeight: TOUCH_TARGETS[size] }]}
    >
      <RowContent {...content} />
      <View
        style={[
          styles.track,
          isOn && styles.trackOn,
          { backgroundColor: isOn ? colors.grip : colors.border },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: isOn ? colors.background : colors.text }]} />
      </View>
    </Touchable>
  );
}

export function RowDivider(): ReactElement {
  const colors = useColors();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: TOUCH_TARGETS.button,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  topAligned: { alignItems: 'flex-start' },
  text: { flex: 1 },
  track: { borderRadius: RADII.pill, padding: SPACING.xs, width: 52 },
  trackOn: { alignItems: 'flex-end' },
  thumb: { borderRadius: RADII.pill, height: 24, width: 24 },
  divider: { height: StyleSheet.hairlineWidth, marginHorizontal: SPACING.lg, opacity: 0.7 },
});
