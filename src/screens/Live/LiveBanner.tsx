import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DriveSession } from '../../api/drives/DriveSession';
import {
  CircleOffIcon,
  HourglassIcon,
  OctagonAlertIcon,
  PauseIcon,
  TriangleAlertIcon,
  type Icon,
} from '../../components/icons';
import { Text } from '../../components/Text';
import { FONTS, RADII, SPACING, useColors, type ColorName } from '../../components/theme';
import { useAnnouncement } from '../../components/useAnnouncement';
import { getLiveMessage, type BannerTone, type LiveMessage } from './liveMessage';
import { useDisplay } from './useDisplay';

/** The mean of the widest message, in units of the font size. */
const CHARACTER_WIDTH_EM = 0.385;
const PADDING = SPACING.md;

const TONES: Record<BannerTone, { icon: Icon | null; fill: ColorName; color: ColorName }> = {
  normal: { icon: null, fill: 'cardBackground', color: 'text' },
  warning: { icon: TriangleAlertIcon, fill: 'warning', color: 'background' },
  danger: { icon: OctagonAlertIcon, fill: 'danger', color: 'background' },
  waiting: { icon: HourglassIcon, fill: 'cardBackground', color: 'text' },
  paused: { icon: PauseIcon, fill: 'cardBackground', color: 'text' },
  fault: { icon: CircleOffIcon, fill: 'text', color: 'background' },
};

function getAnnouncement({ tone, title }: LiveMessage): string | null {
  if (tone === 'warning' || tone === 'danger') {
    return `${tone === 'danger' ? 'Danger' : 'Warning'}. ${title}`;
  }
  return tone === 'fault' ? title : null;
}

interface LiveBannerProps {
  session: DriveSession;
  width: number;
  height: number;
}

export function LiveBanner({ session, width, height }: LiveBannerProps): ReactElement {
  const colors = useColors();
  const message = useDisplay(session, getLiveMessage);
  const { icon: ToneIcon, fill, color } = TONES[message.tone];
  const iconSize = height * 0.42;
  const textWidth = width - 2 * PADDING - iconSize - SPACING.sm;

  useAnnouncement(getAnnouncement(message));

  function renderLine(text: string, maxSize: number): ReactElement {
    const size = Math.min(maxSize, textWidth / (text.length * CHARACTER_WIDTH_EM));
    return (
      <Text
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.1}
        style={[styles.line, { fontSize: size, lineHeight: Math.round(size * 1.2) }]}
      >
        {text}
      </Text>
    );
  }

  return (
    <View
      accessible
      testID="live-banner"
      style={[styles.banner, { backgroundColor: colors[fill], height }]}
    >
      {ToneIcon && <ToneIcon color={colors[color]} size={iconSize} />}
      <View style={styles.text}>
        {renderLine(message.title, height * 0.36)}
        {message.detail !== null && renderLine(message.detail, height * 0.29)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderRadius: RADII.field,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: PADDING,
  },
  text: { flex: 1 },
  line: { fontFamily: FONTS.condensed },
});
