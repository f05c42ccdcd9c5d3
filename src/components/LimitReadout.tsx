import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DANGER_THRESHOLD_PCT, getAlertLevel, WARNING_THRESHOLD_PCT } from '../api/limits/advisory';
import type { LimitKind } from '../api/limits/limits';
import { ApproximateValue } from './ApproximateValue';
import { LIMIT_LABELS } from './format';
import { Text } from './Text';
import { getAlertColor, RADII, SPACING, useColors } from './theme';

const LABEL_HEIGHT = 22;
const BAR_HEIGHT = 10;

/** The height of a readout, apart from its digits. */
export const READOUT_CHROME_HEIGHT = LABEL_HEIGHT + BAR_HEIGHT;

interface LimitReadoutProps {
  limit: LimitKind;
  /** Rounded and capped; null shows dashes. */
  pct: number | null;
  isNearer: boolean;
  fontSize: number;
}

export const LimitReadout = memo(function LimitReadoutView({
  limit,
  pct,
  isNearer,
  fontSize,
}: LimitReadoutProps): ReactElement {
  const colors = useColors();
  const level = getAlertLevel(pct ?? 0);
  const spokenValue = pct === null ? 'no reading' : `about ${pct} percent`;
  return (
    <View
      accessible
      aria-label={`${LIMIT_LABELS[limit]}, ${spokenValue}${isNearer ? ', nearer limit' : ''}`}
      style={styles.readout}
    >
      <View style={styles.labelRow}>
        <Text variant="label" color={limit} maxFontSizeMultiplier={1.2} style={styles.label}>
          {LIMIT_LABELS[limit]}
        </Text>
        {isNearer && (
          <View style={[styles.tag, { backgroundColor: colors.controlBackground }]}>
            <Text variant="badge" maxFontSizeMultiplier={1.2}>
              Nearer
            </Text>
          </View>
        )}
      </View>
      <ApproximateValue
        testID={`${limit}-value`}
        value={pct}
        unit="%"
        fontSize={fontSize}
        color={getAlertColor(level)}
      />
      <View style={[styles.bar, { backgroundColor: colors.controlBackground }]}>
        <View
          style={[
            styles.barFill,
            {
              backgroundColor: colors[getAlertColor(level, limit)],
              width: `${Math.min(pct ?? 0, 100)}%`,
            },
          ]}
        />
        {[WARNING_THRESHOLD_PCT, DANGER_THRESHOLD_PCT].map(thresholdPct => (
          <View
            key={thresholdPct}
            style={[styles.tick, { backgroundColor: colors.background, left: `${thresholdPct}%` }]}
          />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  readout: { flex: 1 },
  labelRow: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, height: LABEL_HEIGHT },
  label: { fontSize: 16, lineHeight: 18 },
  tag: {
    borderRadius: RADII.pill,
    height: LABEL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 10,
  },
  bar: { borderRadius: RADII.pill, height: BAR_HEIGHT, overflow: 'hidden' },
  barFill: { height: BAR_HEIGHT },
  tick: { height: BAR_HEIGHT, position: 'absolute', width: 2 },
});
