import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import type { Card } from '../../api/cards/cardSchema';
import { ContourBackdrop } from '../../components/artwork/Contours';
import { CardImage } from '../../components/CardImage';
import { EmptyState, IconArtwork } from '../../components/EmptyState';
import { ImagesIcon } from '../../components/icons';
import { Screen } from '../../components/Screen';
import { Touchable } from '../../components/Touchable';
import { useWindowLayout } from '../../components/useWindowLayout';
import { VirtualizedGrid } from '../../components/VirtualizedGrid';
import { useAppState } from '../AppContext';
import type { ScreenProps } from '../routes';
import { useCardContent } from './useCardContent';

const MIN_THUMBNAIL_WIDTHS = { phone: 136, tablet: 200 };

interface ThumbnailProps {
  card: Card;
  width: number;
  onPress: () => void;
}

function Thumbnail({ card, width, onPress }: ThumbnailProps): ReactElement {
  const { uri, description } = useCardContent(card);
  const [isMissing, setIsMissing] = useState(false);
  // The Card screen may have restored the file.
  useFocusEffect(useCallback(() => setIsMissing(false), []));
  return (
    <Touchable
      testID="gallery-card"
      aria-label={isMissing ? `${description}, image missing` : description}
      onPress={onPress}
    >
      <CardImage
        uri={uri}
        description={description}
        width={width}
        isMissing={isMissing}
        onMissing={() => setIsMissing(true)}
      />
    </Touchable>
  );
}

export function GalleryScreen({ navigation }: ScreenProps<'Gallery'>): ReactElement {
  const { isTablet } = useWindowLayout();
  const cards = useAppState(state => state.cards);
  return (
    <Screen
      title="Cards"
      layout="list"
      onBack={navigation.goBack}
      backdrop={cards.length === 0 && <ContourBackdrop />}
    >
      <VirtualizedGrid
        items={cards}
        minColumnWidth={MIN_THUMBNAIL_WIDTHS[isTablet ? 'tablet' : 'phone']}
        emptyState={
          <EmptyState
            artwork={<IconArtwork icon={ImagesIcon} />}
            title="No cards yet"
            message="After a drive, save one of its moments from the summary and it appears here."
          />
        }
        renderItem={(card, width) => (
          <Thumbnail
            card={card}
            width={width}
            onPress={() => navigation.navigate('Card', { cardId: card.id })}
          />
        )}
      />
    </Screen>
  );
}
