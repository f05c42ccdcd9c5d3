import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SURFACES, type Surface, type SurfaceCondition } from '../api/limits/surfaces';
import { hasWetFriction } from '../api/limits/tyreFriction';
import { SurfaceIcon } from './artwork/SurfaceIcon';
import { SURFACE_LABELS } from './format';
import { CloudRainIcon } from './icons';
import { SwitchRow } from './ListRow';
import { Panel } from './Panel';
import { Text } from './Text';
import { RADII, SPACING, TOUCH_TARGETS, useColors } from './theme';
import { Touchable } from './Touchable';
import { useWindowLayout } from './useWindowLayout';

const SURFACE_DESCRIPTIONS: Record<Surface, string> = {
  tarmac: 'Or concrete',
  gravel: 'Or dry dirt',
  rock: 'Solid slabs',
  sand: 'Beach, dunes',
  mud: 'Or wet grass',
  snow: 'Ice is slicker',
};

const SURFACE_DETAILS: Record<Surface, string> = {
  tarmac: 'Any sealed road, in tarmac or concrete.',
  gravel: 'Loose stone, dry dirt and dry grass.',
  rock: 'Bare, solid rock. For loose stones, pick gravel.',
  sand: 'Beaches, dunes and soft dust. One value, wet or dry.',
  mud: 'Mud, clay, wet dirt and wet grass.',
  snow: 'Packed snow. Ice is slicker than this: expect to slide sooner than shown.',
};

const GRID_ROWS = [SURFACES.slice(0, 3), SURFACES.slice(3)];

interface SurfaceTileProps {
  surface: Surface;
  isSelected: boolean;
  onPress: () => void;
}

function SurfaceTile({ surface, isSelected, onPress }: SurfaceTileProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role="radio"
      aria-label={SURFACE_LABELS[surface]}
      aria-checked={isSelected}
      accessibilityHint={SURFACE_DETAILS[surface]}
      onPress={onPress}
      style={[
        styles.tile,
        isSelected
          ? { backgroundColor: colors.selectedBackground, borderColor: colors.grip }
          : { backgroundColor: colors.cardBackground, borderColor: colors.cardBackground },
      ]}
    >
      <SurfaceIcon
        surface={surface}
        color={isSelected ? colors.grip : colors.textMuted}
        size={28}
      />
      <Text variant="strong" maxFontSizeMultiplier={1.3}>
        {SURFACE_LABELS[surface]}
      </Text>
      <Text variant="footnote" color="textMuted" isCentered maxFontSizeMultiplier={1.3}>
        {SURFACE_DESCRIPTIONS[surface]}
      </Text>
    </Touchable>
  );
}

interface SurfaceSelectorProps {
  condition: SurfaceCondition;
  onSelectSurface: (surface: Surface) => void;
  onChangeWet: (wet: boolean) => void;
  /** In the sheet on Live: a 72 pt switch, and one row of tiles in a short landscape window. */
  isDriving?: boolean;
}

export function SurfaceSelector({
  condition,
  onSelectSurface,
  onChangeWet,
  isDriving = false,
}: SurfaceSelectorProps): ReactElement {
  const { isWide, isShort } = useWindowLayout();
  const rows = isDriving && isWide && isShort ? [SURFACES] : GRID_ROWS;
  const isWetAvailable = hasWetFriction(condition.surface);
  return (
    <View style={styles.stack}>
      <View role="radiogroup" aria-label="Surface" style={styles.stack}>
        {rows.map((row, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {row.map(surface => (
              <SurfaceTile
                key={surface}
                surface={surface}
                isSelected={surface === condition.surface}
                onPress={() => onSelectSurface(surface)}
              />
            ))}
          </View>
        ))}
      </View>
      {!isShort && (
        <Text variant="caption" color="textMuted">
          {SURFACE_DETAILS[condition.surface]}
        </Text>
      )}
      <Panel isList>
        <SwitchRow
          title="Wet"
          icon={CloudRainIcon}
          isOn={condition.wet}
          isDisabled={!isWetAvailable}
          size={isDriving ? 'driving' : 'button'}
          onChange={onChangeWet}
        />
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    alignItems: 'center',
    borderRadius: RADII.panel,
    borderWidth: 2,
    flex: 1,
    minHeight: TOUCH_TARGETS.driving,
    paddingVertical: SPACING.sm,
  },
});
