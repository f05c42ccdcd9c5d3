import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DriveSession } from '../../api/drives/DriveSession';
import type { Vehicle } from '../../api/vehicles/vehicleSchema';
import { Button } from '../../components/Button';
import { SPACING, useColors } from '../../components/theme';
import { useWindowLayout } from '../../components/useWindowLayout';
import { LiveAttitude } from './LiveAttitude';
import { LiveBanner } from './LiveBanner';
import { MountPrompt, SurfaceChip } from './LiveControls';
import { calculateLiveLayout } from './liveLayout';
import { LivePlot } from './LivePlot';
import { LiveReadouts } from './LiveReadouts';
import { LiveStatusRow } from './LiveStatusRow';
import { useDisplay } from './useDisplay';

interface LiveDashboardProps {
  session: DriveSession;
  vehicle: Vehicle;
  onOpenSurfaces: () => void;
  onCheckMount: () => void;
  onFixYaw: () => void;
  onEnd: () => void;
}

/** Lays Live out. Each part subscribes to the values that it shows. */
export function LiveDashboard({ session, vehicle, ...actions }: LiveDashboardProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const window = useWindowLayout();
  const { gap, columnWidth, digitSize, bannerHeight, tileHeight, hasPlot } =
    calculateLiveLayout(window);
  const condition = useDisplay(session, display => display.condition);
  const isMountSuspect = useDisplay(
    session,
    display => display.status === 'phoneMoved' || display.noReadingCause === 'lowVerticalForce',
  );
  const isYawSuspect = useDisplay(session, display => display.suggestedMountYawDeg !== null);

  let prompt: ReactElement | null = null;
  if (isMountSuspect) {
    prompt = <MountPrompt title="Check mount" detail="Park first" onPress={actions.onCheckMount} />;
  } else if (isYawSuspect) {
    prompt = (
      <MountPrompt title="Dial is off" detail="Tip reads wrong" onPress={actions.onFixYaw} />
    );
  }

  const statusRow = (
    <LiveStatusRow
      session={session}
      vehicleName={vehicle.name}
      showsAttitude={tileHeight === null}
    />
  );
  const plot = hasPlot && <LivePlot session={session} vehicle={vehicle} />;
  const frameStyle = {
    backgroundColor: colors.background,
    gap: window.gutter,
    paddingTop: insets.top + gap,
    paddingBottom: Math.max(insets.bottom, gap),
    paddingLeft: insets.left + window.gutter,
    paddingRight: insets.right + window.gutter,
  };

  return (
    <View style={[styles.frame, frameStyle]}>
      {window.isWide && (
        <View style={[styles.fill, { gap }]}>
          {statusRow}
          {plot}
        </View>
      )}
      <View style={[styles.column, { gap, width: columnWidth }]}>
        {!window.isWide && statusRow}
        <LiveReadouts session={session} digitSize={digitSize} />
        <LiveBanner session={session} width={columnWidth} height={bannerHeight} />
        {!window.isWide && plot}
        {tileHeight !== null && (
          <View style={{ height: tileHeight }}>
            {prompt ?? (
              <LiveAttitude
                session={session}
                vehicle={vehicle}
                width={columnWidth}
                height={tileHeight}
              />
            )}
          </View>
        )}
        <View style={styles.controls}>
          <View style={styles.fill}>
            {(tileHeight === null && prompt) || (
              <SurfaceChip condition={condition} onPress={actions.onOpenSurfaces} />
            )}
          </View>
          <View style={styles.end}>
            <Button label="End" size="driving" onPress={actions.onEnd} />
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  column: { justifyContent: 'space-between' },
  controls: { flexDirection: 'row', gap: SPACING.sm },
  end: { width: '29%' },
});
