import { useRef, type ComponentRef, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import type { Drive, Moment } from '../../api/drives/driveSchema';
import { CARD_IMAGE_SIZE, MomentCard } from '../../components/MomentCard';
import { useColors } from '../../components/theme';
import { useServices } from '../AppContext';

export const SHARE_FAILED_MESSAGE = 'Could not share the card. Try again.';

interface CardImage {
  /** The card at the image's pixel size, covered. Render it as the screen's backdrop. */
  sourceView: ReactElement | null;
  /** Resolves with the URI of a temporary PNG file. */
  captureImage: () => Promise<string>;
}

export function useCardImage(drive: Drive | undefined, moment: Moment | undefined): CardImage {
  const { viewCapturer } = useServices();
  const colors = useColors();
  const viewRef = useRef<ComponentRef<typeof View>>(null);

  async function captureImage(): Promise<string> {
    if (viewRef.current === null) {
      throw new Error('sourceView is not mounted');
    }
    return viewCapturer.capturePng(viewRef.current, CARD_IMAGE_SIZE);
  }

  if (drive === undefined || moment === undefined) {
    return { sourceView: null, captureImage };
  }
  const sourceView = (
    <View aria-hidden style={styles.layer}>
      <View ref={viewRef} collapsable={false} style={styles.source}>
        <MomentCard
          moment={moment}
          vehicle={drive.vehicle}
          width={CARD_IMAGE_SIZE.width / PixelRatio.get()}
        />
      </View>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]} />
    </View>
  );
  return { sourceView, captureImage };
}

const styles = StyleSheet.create({
  layer: { inset: 0, overflow: 'hidden', pointerEvents: 'none', position: 'absolute' },
  source: { position: 'absolute' },
});
