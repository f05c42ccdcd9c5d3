import { useRef, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { clamp } from '../../api/clamp';
import type { Drive } from '../../api/drives/driveSchema';
import { CARD_ASPECT_RATIO, MomentCard } from '../../components/MomentCard';
import { Section } from '../../components/Section';
import { RADII, SPACING, useColors } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { useLayoutSize } from '../../components/useLayoutSize';
import { useReducedMotion } from '../../components/useReducedMotion';
import { useWindowLayout } from '../../components/useWindowLayout';

const GAP = SPACING.md;
const MIN_CARD_HEIGHT = 200;
/** Leaves the edge of the next card in view. */
const MAX_CARD_WIDTH_RATIO = 0.8;

interface MomentCarouselProps {
  drive: Drive;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Takes the height that the screen has left. */
export function MomentCarousel({
  drive,
  selectedIndex,
  onSelect,
}: MomentCarouselProps): ReactElement {
  const colors = useColors();
  const { gutter } = useWindowLayout();
  const isReducedMotion = useReducedMotion();
  const [size, handleLayout] = useLayoutSize();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const { moments, vehicle } = drive;
  const cardWidth = size
    ? Math.min(size.height * CARD_ASPECT_RATIO, size.width * MAX_CARD_WIDTH_RATIO)
    : 0;
  const pageWidth = cardWidth + GAP;

  function scrollToCard(index: number, animated: boolean): void {
    scrollRef.current?.scrollTo({ x: index * pageWidth, animated });
  }

  return (
    <Section title={`Moment ${selectedIndex + 1} of ${moments.length}`} isExpanded>
      <View onLayout={handleLayout} style={[styles.viewport, { marginHorizontal: -gutter }]}>
        {size && (
          <ScrollView
            ref={scrollRef}
            testID="moment-carousel"
            horizontal
            decelerationRate="fast"
            snapToInterval={pageWidth}
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={32}
            onContentSizeChange={() => scrollToCard(selectedIndex, false)}
            onScroll={({ nativeEvent }) =>
              onSelect(
                clamp(Math.round(nativeEvent.contentOffset.x / pageWidth), 0, moments.length - 1),
              )
            }
            style={StyleSheet.absoluteFill}
            contentContainerStyle={[
              styles.cards,
              { paddingLeft: gutter, paddingRight: size.width - cardWidth - gutter },
            ]}
          >
            {moments.map((moment, index) => (
              <Touchable
                key={moment.id}
                role="radio"
                aria-checked={index === selectedIndex}
                testID="moment-card"
                onPress={() => {
                  onSelect(index);
                  scrollToCard(index, !isReducedMotion);
                }}
                style={styles.card}
              >
                <MomentCard moment={moment} vehicle={vehicle} width={cardWidth} />
                {index === selectedIndex && moments.length > 1 && (
                  <View style={[styles.selection, { borderColor: colors.grip }]} />
                )}
              </Touchable>
            ))}
          </ScrollView>
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 1, minHeight: MIN_CARD_HEIGHT },
  cards: { alignItems: 'flex-start', gap: GAP },
  card: { borderRadius: RADII.panel, overflow: 'hidden' },
  selection: { borderRadius: RADII.panel, borderWidth: 2, inset: 0, position: 'absolute' },
});
