import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import type { Drive } from '../api/drives/driveSchema';
import { ClimbingVehicle } from '../components/artwork/ClimbingVehicle';
import { SurfaceIcon } from '../components/artwork/SurfaceIcon';
import { getVehicleAppearance } from '../components/artwork/VehicleFigure';
import { EmptyState } from '../components/EmptyState';
import { formatCount, formatDateTime, formatDuration } from '../components/format';
import { ChevronRightIcon } from '../components/icons';
import { Panel } from '../components/Panel';
import { PeakStatistic } from '../components/PeakStatistic';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { SPACING, useColors } from '../components/theme';
import { Touchable } from '../components/Touchable';
import { VirtualizedGrid } from '../components/VirtualizedGrid';
import { useAppState, useVehicle } from './AppContext';
import type { ScreenProps } from './routes';

const MIN_ROW_WIDTH = 288;

interface DriveRowProps {
  drive: Drive;
  width: number;
  onPress: () => void;
}

function DriveRow({ drive, width, onPress }: DriveRowProps): ReactElement {
  const colors = useColors();
  const surfaces = [...new Set(drive.surfaceLog.map(entry => entry.surface))];
  const momentCount = drive.moments.length;
  return (
    <Touchable testID="drive-row" onPress={onPress} style={{ width }}>
      <Panel>
        <View style={styles.row}>
          <View style={styles.fill}>
            <Text variant="strong">{formatDateTime(drive.startedAt)}</Text>
            <Text variant="caption" color="textMuted">
              {formatDuration(drive.durationMs)} ·{' '}
              {momentCount > 0 ? formatCount(momentCount, 'moment') : 'no moments'}
            </Text>
          </View>
          <ChevronRightIcon color={colors.textMuted} size={20} />
        </View>
        <View style={styles.row}>
          <PeakStatistic limit="grip" drive={drive} fontSize={30} />
          <PeakStatistic limit="tip" drive={drive} fontSize={30} />
          <View style={styles.surfaces}>
            {surfaces.map(surface => (
              <SurfaceIcon key={surface} surface={surface} color={colors.textMuted} size={22} />
            ))}
          </View>
        </View>
      </Panel>
    </Touchable>
  );
}

export function DriveHistoryScreen({
  navigation,
  route,
}: ScreenProps<'DriveHistory'>): ReactElement {
  const vehicle = useVehicle(route.params.vehicleId);
  const drives = useAppState(
    useShallow(state => state.drives.filter(drive => drive.vehicleId === vehicle.id)),
  );
  return (
    <Screen title="Past drives" layout="list" onBack={navigation.goBack}>
      <VirtualizedGrid
        items={drives}
        minColumnWidth={MIN_ROW_WIDTH}
        header={
          <Text variant="label" color="textMuted">
            {vehicle.name} · {formatCount(drives.length, 'drive')}
          </Text>
        }
        emptyState={
          <EmptyState
            artwork={<ClimbingVehicle {...getVehicleAppearance(vehicle)} />}
            title="No drives yet"
            message="Each drive that you end is kept here, with its peaks and moments."
          />
        }
        renderItem={(drive, width) => (
          <DriveRow
            drive={drive}
            width={width}
            onPress={() => navigation.navigate('DriveSummary', { driveId: drive.id })}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xl },
  fill: { flex: 1 },
  surfaces: {
    alignSelf: 'flex-end',
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    justifyContent: 'flex-end',
  },
});
