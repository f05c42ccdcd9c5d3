import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DriveSession } from '../../api/drives/DriveSession';
import { areBothLimitsFar } from '../../api/limits/advisory';
import { LimitReadout } from '../../components/LimitReadout';
import { READOUT_GAP } from './liveLayout';
import { useDisplay } from './useDisplay';

interface LiveReadoutsProps {
  session: DriveSession;
  digitSize: number;
}

export function LiveReadouts({ session, digitSize }: LiveReadoutsProps): ReactElement {
  const values = useDisplay(session, ({ gripPct, tipPct, nearer }) => ({
    gripPct,
    tipPct,
    nearer: areBothLimitsFar({ gripPct: gripPct ?? 0, tipPct: tipPct ?? 0 }) ? null : nearer,
  }));
  return (
    <View style={styles.row}>
      <LimitReadout
        limit="grip"
        pct={values.gripPct}
        isNearer={values.nearer === 'grip'}
        fontSize={digitSize}
      />
      <LimitReadout
        limit="tip"
        pct={values.tipPct}
        isNearer={values.nearer === 'tip'}
        fontSize={digitSize}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: READOUT_GAP },
});
