import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { CardImage } from '../../components/CardImage';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ShareIcon, Trash2Icon } from '../../components/icons';
import { CARD_ASPECT_RATIO } from '../../components/MomentCard';
import { Screen } from '../../components/Screen';
import { useLayoutSize } from '../../components/useLayoutSize';
import { useAppState, useRecord, useServices } from '../AppContext';
import type { ScreenProps } from '../routes';
import { SHARE_FAILED_MESSAGE, useCardImage } from '../shared/useCardImage';
import { DELETE_FAILED_MESSAGE, useAsyncAction } from '../useAsyncAction';
import { useCardContent } from './useCardContent';

export function CardScreen({ navigation, route }: ScreenProps<'Card'>): ReactElement {
  const card = useRecord(state => state.cards.find(({ id }) => id === route.params.cardId));
  const { imageSharer } = useServices();
  const saveCard = useAppState(state => state.saveCard);
  const deleteCard = useAppState(state => state.deleteCard);
  const { uri, description, drive, moment } = useCardContent(card);
  const [size, handleLayout] = useLayoutSize();
  const [isMissing, setIsMissing] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const { sourceView, captureImage } = useCardImage(drive, isMissing ? moment : undefined);
  const { runAction, errorMessage } = useAsyncAction();

  async function restoreImage(): Promise<void> {
    await saveCard(card.driveId, card.momentId, captureImage);
    setIsMissing(false);
  }

  function confirmDelete(): void {
    setIsDeleting(false);
    runAction(() => deleteCard(card.id).then(navigation.goBack), DELETE_FAILED_MESSAGE);
  }

  return (
    <Screen
      title="Card"
      onBack={navigation.goBack}
      backdrop={sourceView}
      errorMessage={errorMessage}
      footer={
        <ButtonRow>
          <Button
            label="Delete"
            icon={Trash2Icon}
            variant="secondary"
            onPress={() => setIsDeleting(true)}
          />
          {isMissing ? (
            <Button
              label="Restore image"
              isDisabled={moment === undefined}
              onPress={() => runAction(restoreImage)}
            />
          ) : (
            <Button
              label="Share"
              icon={ShareIcon}
              onPress={() => runAction(() => imageSharer.sharePng(uri), SHARE_FAILED_MESSAGE)}
            />
          )}
        </ButtonRow>
      }
    >
      <View onLayout={handleLayout} style={styles.stage}>
        {size && (
          <View style={styles.image}>
            <CardImage
              uri={uri}
              description={description}
              width={Math.min(size.width, size.height * CARD_ASPECT_RATIO)}
              isMissing={isMissing}
              onMissing={() => setIsMissing(true)}
            />
          </View>
        )}
      </View>
      <ConfirmSheet
        isVisible={isDeleting}
        title="Delete this card?"
        message="The drive stays in Past drives, where you can save the card again."
        confirmLabel="Delete card"
        isDestructive
        onConfirm={confirmDelete}
        onCancel={() => setIsDeleting(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', flexGrow: 1, justifyContent: 'center', minHeight: 160 },
  image: { position: 'absolute' },
});
