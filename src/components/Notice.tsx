import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { InfoIcon, OctagonAlertIcon, TriangleAlertIcon } from './icons';
import { Text } from './Text';
import { RADII, SPACING, useColors } from './theme';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  info: { icon: InfoIcon, color: 'grip' },
  warning: { icon: TriangleAlertIcon, color: 'warning' },
  error: { icon: OctagonAlertIcon, color: 'danger' },
} as const;

interface NoticeProps {
  tone: keyof typeof TONES;
  title: string;
  message?: string;
  /** Buttons. */
  children?: ReactNode;
}

export function Notice({ tone, title, message, children }: NoticeProps): ReactElement {
  const colors = useColors();
  const { icon: ToneIcon, color } = TONES[tone];
  useAnnouncement(title);
  return (
    <View
      role="alert"
      style={[
        styles.notice,
        { backgroundColor: colors.cardBackground, borderColor: colors[color] },
      ]}
    >
      <View style={styles.row}>
        <ToneIcon color={colors[color]} size={22} />
        <View style={styles.text}>
          <Text variant="strong">{title}</Text>
          {message !== undefined && (
            <Text variant="caption" color="textMuted">
              {message}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADII.button, borderWidth: 1, gap: SPACING.md, padding: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});
