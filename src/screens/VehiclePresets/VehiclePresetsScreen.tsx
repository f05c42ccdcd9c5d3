import { useCallback, useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { VehiclePreset } from '../../api/vehicles/presets';
import { searchPresets } from '../../api/vehicles/searchPresets';
import { VehicleFigure } from '../../components/artwork/VehicleFigure';
import { EmptyState } from '../../components/EmptyState';
import { PencilIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useWindowLayout } from '../../components/useWindowLayout';
import type { ScreenProps } from '../routes';
import { PresetRow } from './PresetRow';
import { SearchField } from './SearchField';

const NO_MATCH_TITLE = 'No match';

function NoMatch(): ReactElement {
  useAnnouncement(NO_MATCH_TITLE);
  return (
    <View style={styles.noMatch}>
      <EmptyState
        artwork={
          <VehicleFigure
            view="side"
            bodyType="pickup"
            hasRoofLoad={false}
            rotationDeg={-10}
            width={200}
            height={120}
            backgroundColor="background"
          />
        }
        title={NO_MATCH_TITLE}
        message="Try just the make or model, or enter your own."
      />
    </View>
  );
}

export function VehiclePresetsScreen({ navigation }: ScreenProps<'VehiclePresets'>): ReactElement {
  const { gutter } = useWindowLayout();
  const listRef = useRef<FlatList<VehiclePreset>>(null);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const presets = useMemo(() => searchPresets(deferredQuery), [deferredQuery]);
  const openEditor = useCallback(
    (presetName?: string) => navigation.navigate('VehicleEditor', { presetName }),
    [navigation],
  );

  function changeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Screen title="Choose your vehicle" layout="list" onBack={() => navigation.goBack()}>
      <View style={[styles.search, { paddingHorizontal: gutter }]}>
        <SearchField query={query} onChange={changeQuery} />
      </View>
      <FlatList
        ref={listRef}
        data={presets}
        keyExtractor={preset => preset.name}
        renderItem={({ item }) => <PresetRow preset={item} onSelect={openEditor} />}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.list, { paddingHorizontal: gutter }]}
        ListHeaderComponent={
          <>
            <Panel isList>
              <ListRow
                icon={PencilIcon}
                iconColor="tip"
                title="Enter my own"
                detail="For anything not listed"
                onPress={() => openEditor()}
              />
            </Panel>
            {presets.length > 0 && (
              <View style={styles.columnTitles}>
                <Text variant="label" color="textMuted" role="heading">
                  Stock vehicles
                </Text>
                <Text aria-hidden variant="label" color="tip">
                  Tip limit
                </Text>
              </View>
            )}
          </>
        }
        ListEmptyComponent={NoMatch}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: SPACING.md },
  list: { gap: SPACING.sm, paddingBottom: SPACING.md },
  columnTitles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingRight: SPACING.md,
    paddingTop: SPACING.xl,
  },
  noMatch: { paddingTop: SPACING.xl },
});
