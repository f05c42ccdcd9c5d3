import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DriveSession } from '../../api/drives/DriveSession';
import type { LiveDisplay } from '../../api/drives/liveDisplay';
import { formatAngle, formatDirection, formatDuration } from '../../components/format';
import {
  PauseIcon,
  SaveOffIcon,
  Volume2Icon,
  VolumeXIcon,
  type Icon,
} from '../../components/icons';
import { Text } from '../../components/Text';
import { SPACING, useColors, type ColorName } from '../../components/theme';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppState } from '../AppContext';
import { STATUS_ROW_HEIGHT } from './liveLayout';
import { useDisplay } from './useDisplay';

const TEXT_PROPS = { variant: 'caption', numberOfLines: 1, maxFontSizeMultiplier: 1.15 } as const;

interface StatusNotice {
  icon: Icon;
  color: ColorName;
  text: string;
}

function getStatusNotice({ isSaveFailing, lastPauseMs }: LiveDisplay): StatusNotice | null {
  if (isSaveFailing) {
    return { icon: SaveOffIcon, color: 'warning', text: 'Could not save this drive' };
  }
  return lastPauseMs === null
    ? null
    : { icon: PauseIcon, color: 'text', text: `Was paused for ${formatDuration(lastPauseMs)}` };
}

function formatAttitude({ rollDeg, pitchDeg }: LiveDisplay): string | null {
  if (rollDeg === null || pitchDeg === null) {
    return null;
  }
  const roll = `${formatAngle(rollDeg)} ${formatDirection('roll', rollDeg)}`;
  return `${roll} · ${formatAngle(pitchDeg)} ${formatDirection('pitch', pitchDeg)}`;
}

function DriveClock({ session }: { session: DriveSession }): ReactElement {
  const elapsedSeconds = useDisplay(session, display => display.elapsedSeconds);
  return (
    <Text {...TEXT_PROPS} testID="drive-clock" color="textMuted" style={styles.clock}>
      {formatDuration(elapsedSeconds * 1000)}
    </Text>
  );
}

interface LiveStatusRowProps {
  session: DriveSession;
  vehicleName: string;
  /** Shows roll and pitch instead of the name, where the tiles do not fit. */
  showsAttitude: boolean;
}

export function LiveStatusRow({
  session,
  vehicleName,
  showsAttitude,
}: LiveStatusRowProps): ReactElement {
  const colors = useColors();
  const isSoundEnabled = useAppState(state => state.settings.soundEnabled);
  const notice = useDisplay(session, getStatusNotice);
  const attitude = useDisplay(session, display => (showsAttitude ? formatAttitude(display) : null));
  useAnnouncement(notice?.text ?? null);
  return (
    <View style={styles.row}>
      {notice && <notice.icon color={colors[notice.color]} size={18} />}
      <Text {...TEXT_PROPS} color={notice?.color ?? 'textMuted'} style={styles.fill}>
        {notice?.text ?? attitude ?? vehicleName}
      </Text>
      <View
        accessible
        role="img"
        aria-label={isSoundEnabled ? 'Sound on' : 'Sound off'}
        style={styles.row}
      >
        {isSoundEnabled ? (
          <Volume2Icon color={colors.textMuted} size={18} />
        ) : (
          <VolumeXIcon color={colors.warning} size={18} />
        )}
        {!isSoundEnabled && !showsAttitude && (
          <Text {...TEXT_PROPS} color="warning">
            Sound off
          </Text>
        )}
      </View>
      <DriveClock session={session} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs, height: STATUS_ROW_HEIGHT },
  fill: { flex: 1 },
  clock: { fontVariant: ['tabular-nums'], minWidth: 44, textAlign: 'right' },
});
