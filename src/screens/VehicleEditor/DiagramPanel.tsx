import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { VehicleAppearance } from '../../components/artwork/VehicleShape';
import { Panel } from '../../components/Panel';
import { SPACING } from '../../components/theme';
import { MeasurementDiagram, type DiagramSubject } from './MeasurementDiagram';

interface DiagramPanelProps extends VehicleAppearance {
  subject: DiagramSubject;
  diagramHeight: number;
  /** Puts the result above the diagram, where the keyboard does not cover it. */
  isStacked?: boolean;
  /** The result of the typed values. */
  children: ReactNode;
}

export function DiagramPanel({
  diagramHeight,
  isStacked = false,
  children,
  ...diagram
}: DiagramPanelProps): ReactElement {
  return (
    <Panel style={[styles.panel, isStacked ? styles.stack : styles.row]}>
      <View style={!isStacked && styles.diagram}>
        <MeasurementDiagram height={diagramHeight} {...diagram} />
      </View>
      <View style={!isStacked && styles.result}>{children}</View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: SPACING.md },
  stack: { flexDirection: 'column-reverse' },
  row: { alignItems: 'center', flexDirection: 'row' },
  diagram: { flex: 4 },
  result: { flex: 3 },
});
