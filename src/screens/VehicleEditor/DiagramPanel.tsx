import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { VehicleAppearance } from '../../components/artwork/VehicleShape';
import { Panel } from '../../components/Panel';
import { SPACING } from '../../components/theme';
import { MeasurementDiagram, type DiagramSubject } from './MeasurementDiagram';

interface DiagramPanelProps extends VehicleAppearance {
  subject: DiagramSubject;
  diagramHeight: number;
  /** Puts the result below the diagram. */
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
    <Panel style={[styles.panel, !isStacked && styles.row]}>
      <View style={!isStacked && styles.diagram}>
        <MeasurementDiagram height={diagramHeight} {...diagram} />
      </View>
      <View style={!isStacked && styles.result}>{children}</View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: SPACING.md },
  row: { alignItems: 'center', flexDirection: 'row' },
  diagram: { flex: 4 },
  result: { flex: 3 },
});
