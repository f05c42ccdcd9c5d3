import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Drive } from '../../api/drives/driveSchema';
import { DriveTimeline } from '../../components/DriveTimeline';
import { formatDateTime, formatDuration } from '../../components/format';
import { Panel } from '../../components/Panel';
import { PeakStatistic } from '../../components/PeakStatistic';
import { Statistic } from '../../components/Statistic';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme';

const FONT_SIZE = 36;

interface DriveStatisticsPanelProps {
  drive: Drive;
  selectedMomentId: string | undefined;
}

export function DriveStatisticsPanel({
  drive,
  selectedMomentId,
}: DriveStatisticsPanelProps): ReactElement {
  return (
    <Panel>
      <View style={styles.row}>
        <Statistic label="Duration">
          <Text variant="number" testID="drive-duration" style={styles.duration}>
            {formatDuration(drive.durationMs)}
          </Text>
        </Statistic>
        <PeakStatistic limit="grip" drive={drive} fontSize={FONT_SIZE} />
        <PeakStatistic limit="tip" drive={drive} fontSize={FONT_SIZE} />
      </View>
      <DriveTimeline drive={drive} selectedMomentId={selectedMomentId} />
      <Text variant="footnote" color="textMuted">
        {drive.vehicle.name} · {formatDateTime(drive.startedAt)}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  duration: { fontSize: FONT_SIZE, lineHeight: 41 },
});
