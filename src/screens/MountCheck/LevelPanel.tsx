import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PhonePose, PhonePosture } from '../../api/motion/phonePose';
import { ApproximateValue } from '../../components/ApproximateValue';
import { AXIS_LABELS, formatDirection, type AttitudeAxis } from '../../components/format';
import { LevelBubble } from '../../components/LevelBubble';
import { Panel } from '../../components/Panel';
import { Statistic } from '../../components/Statistic';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme';
import type { MountAttitude } from './useMountAttitude';

const POSTURE_LABELS: Record<PhonePosture, string> = {
  flat: 'flat',
  faceDown: 'face down',
  portrait: 'upright',
  upsideDown: 'upside down',
  landscape: 'on its side',
};

function formatPose({ posture, leanBackDeg }: PhonePose): string {
  const label = `Phone ${POSTURE_LABELS[posture]}`;
  const angleDeg = Math.round(Math.abs(leanBackDeg));
  if (angleDeg === 0) {
    return label;
  }
  if (posture === 'flat' || posture === 'faceDown') {
    return `${label}, tilted ${angleDeg}°`;
  }
  return `${label}, leaning ${leanBackDeg > 0 ? 'back' : 'forward'} ${angleDeg}°`;
}

function Angle({ axis, angleDeg }: { axis: AttitudeAxis; angleDeg: number | null }): ReactElement {
  return (
    <View style={styles.angle}>
      <Statistic label={AXIS_LABELS[axis]}>
        <ApproximateValue testID={`mount-${axis}`} value={angleDeg} unit="°" fontSize={32} />
        <Text variant="footnote" color="textMuted">
          {angleDeg === null ? ' ' : formatDirection(axis, angleDeg)}
        </Text>
      </Statistic>
    </View>
  );
}

interface LevelPanelProps extends Omit<MountAttitude, 'addSample'> {
  pose: PhonePose;
}

export function LevelPanel({
  pose,
  attitude,
  animatedRollDeg,
  animatedPitchDeg,
}: LevelPanelProps): ReactElement {
  return (
    <Panel style={styles.panel}>
      <View style={styles.row}>
        <LevelBubble
          rollDeg={animatedRollDeg}
          pitchDeg={animatedPitchDeg}
          hasReading={attitude !== null}
        />
        <Angle axis="roll" angleDeg={attitude?.rollDeg ?? null} />
        <Angle axis="pitch" angleDeg={attitude?.pitchDeg ?? null} />
      </View>
      <Text variant="caption" color="textMuted">
        {formatPose(pose)}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: SPACING.md },
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xl },
  angle: { flex: 1 },
});
