import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DriveSession } from '../../api/drives/DriveSession';
import type { Vehicle } from '../../api/vehicles/vehicleSchema';
import { getVehicleAppearance } from '../../components/artwork/VehicleFigure';
import { AttitudeTile } from '../../components/AttitudeTile';
import { SPACING } from '../../components/theme';
import { useNativeValue } from '../../components/useNativeValue';
import { subscribeToSteadyValues } from './subscribeToSteadyValues';
import { useDisplay } from './useDisplay';

interface LiveAttitudeProps {
  session: DriveSession;
  vehicle: Vehicle;
  width: number;
  height: number;
}

export function LiveAttitude({ session, vehicle, width, height }: LiveAttitudeProps): ReactElement {
  const angles = useDisplay(session, ({ rollDeg, pitchDeg }) => ({ rollDeg, pitchDeg }));
  const roll = useNativeValue();
  const pitch = useNativeValue();
  useEffect(
    () =>
      subscribeToSteadyValues(session, values => {
        roll.setValue(values.rollDeg);
        pitch.setValue(values.pitchDeg);
      }),
    [session, roll, pitch],
  );
  const tileProps = { width: (width - SPACING.sm) / 2, height, ...getVehicleAppearance(vehicle) };
  return (
    <View style={styles.row}>
      <AttitudeTile
        axis="roll"
        angleDeg={angles.rollDeg}
        animatedAngleDeg={roll.node}
        {...tileProps}
      />
      <AttitudeTile
        axis="pitch"
        angleDeg={angles.pitchDeg}
        animatedAngleDeg={pitch.node}
        {...tileProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
});
