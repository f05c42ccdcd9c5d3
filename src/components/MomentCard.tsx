import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';
import type { Moment } from '../api/drives/driveSchema';
import { toDisplayPct } from '../api/limits/advisory';
import type { VehicleDetails } from '../api/vehicles/vehicleSchema';
import { ApproximateValue } from './ApproximateValue';
import { Contours } from './artwork/Contours';
import { getVehicleAppearance } from './artwork/VehicleFigure';
import { getVehicleShapeHeight, VehicleShape } from './artwork/VehicleShape';
import { formatAngle, formatCondition, formatDate, formatPct, LIMIT_LABELS } from './format';
import { Text } from './Text';
import { THEME_COLORS, ThemeContext } from './theme';

export const CARD_IMAGE_SIZE = { width: 1080, height: 1350 };
export const CARD_ASPECT_RATIO = CARD_IMAGE_SIZE.width / CARD_IMAGE_SIZE.height;

/** The card is designed at this size and scaled to `width`. */
const DESIGN_WIDTH = 360;
const DESIGN_HEIGHT = DESIGN_WIDTH / CARD_ASPECT_RATIO;
const SCENES = {
  rear: { x: 222, y: 196, scale: 1.2 },
  side: { x: 200, y: 186, scale: 1.02 },
};

// A shared image looks the same whichever theme the app is in.
const colors = THEME_COLORS.night;

interface MomentCardProps {
  moment: Moment;
  vehicle: VehicleDetails;
  width: number;
}

function CardScene({ moment, vehicle, width }: MomentCardProps): ReactElement {
  const view = Math.abs(moment.rollDeg) >= Math.abs(moment.pitchDeg) ? 'rear' : 'side';
  const rotationDeg = view === 'rear' ? moment.rollDeg : -moment.pitchDeg;
  const appearance = getVehicleAppearance(vehicle);
  const halfHeight = getVehicleShapeHeight(view, appearance) / 2;
  const { x, y, scale } = SCENES[view];
  return (
    <Svg
      width={width}
      height={width / CARD_ASPECT_RATIO}
      viewBox={`0 0 ${DESIGN_WIDTH} ${DESIGN_HEIGHT}`}
      style={StyleSheet.absoluteFill}
    >
      <Contours x={300} y={96} />
      <G
        transform={`translate(${x} ${y}) scale(${scale}) rotate(${rotationDeg}) translate(0 ${halfHeight})`}
      >
        <Rect x={-600} width={1200} height={600} fill={colors.controlBackground} />
        <Rect x={-600} width={1200} height={1.5} fill={colors.border} />
        <VehicleShape
          view={view}
          color={colors.text}
          cutoutColor={colors.cardBackground}
          {...appearance}
        />
      </G>
    </Svg>
  );
}

export const MomentCard = memo(function MomentCardView(props: MomentCardProps): ReactElement {
  const { moment, vehicle, width } = props;
  const scale = width / DESIGN_WIDTH;
  const percentages = { grip: moment.gripPct, tip: moment.tipPct };
  const otherLimit = moment.nearer === 'grip' ? 'tip' : 'grip';
  const details = [
    `${LIMIT_LABELS[otherLimit]} ${formatPct(percentages[otherLimit])}`,
    `Roll ${formatAngle(moment.rollDeg)}`,
    `Pitch ${formatAngle(moment.pitchDeg)}`,
  ];

  function getTextProps(
    fontSize: number,
    tracking = 0,
  ): { allowFontScaling: false; style: TextStyle } {
    return {
      allowFontScaling: false,
      style: {
        fontSize: fontSize * scale,
        letterSpacing: tracking * scale,
        lineHeight: fontSize * scale * 1.28,
      },
    };
  }

  return (
    <ThemeContext value="night">
      <View
        style={[styles.card, { height: width / CARD_ASPECT_RATIO, padding: 24 * scale, width }]}
      >
        <CardScene {...props} />
        <View style={[styles.header, { gap: 12 * scale }]}>
          <View style={styles.title}>
            <Text variant="title" numberOfLines={2} {...getTextProps(23)}>
              {vehicle.name}
            </Text>
            <Text color="textMuted" {...getTextProps(15)}>
              {formatCondition(moment)} · {formatDate(moment.at)}
            </Text>
          </View>
          <View style={{ paddingTop: 7 * scale }}>
            <Text variant="label" color="textMuted" {...getTextProps(13, 1.6)}>
              Sidehill
            </Text>
          </View>
        </View>
        <View>
          <Text variant="label" color={moment.nearer} {...getTextProps(14, 1.3)}>
            {moment.nearer === 'grip' ? 'Grip in use' : 'Tip limit in use'}
          </Text>
          <ApproximateValue
            value={toDisplayPct(percentages[moment.nearer])}
            unit="%"
            fontSize={68 * scale}
          />
          <Text {...getTextProps(16)}>{details.join(' · ')}</Text>
          <Text color="textMuted" {...getTextProps(13)}>
            Estimates, not a safety rating
          </Text>
        </View>
      </View>
    </ThemeContext>
  );
});

const styles = StyleSheet.create({
  card: { backgroundColor: colors.cardBackground, justifyContent: 'space-between' },
  header: { flexDirection: 'row' },
  title: { flex: 1 },
});
