import { useWindowDimensions } from 'react-native';
import { useWindowLayout } from '../../components/useWindowLayout';

/** Below this height, at normal text size, a pinned diagram and the keyboard would hide the field. */
const MIN_PINNED_HEIGHT = 640;
const MIN_TALL_HEIGHT = 740;
const MIN_TABLET_HEIGHT = 1000;

const DIAGRAM_HEIGHTS = { compact: 100, regular: 136, large: 220 };

interface EditorDiagramLayout {
  diagramHeight: number;
  isStacked: boolean;
  isPinned: boolean;
}

export function useEditorDiagramLayout(): EditorDiagramLayout {
  const { height, isWide, isShort } = useWindowLayout();
  const { fontScale } = useWindowDimensions();
  if (isWide) {
    const diagramHeight = isShort ? DIAGRAM_HEIGHTS.regular : DIAGRAM_HEIGHTS.large;
    return { diagramHeight, isStacked: true, isPinned: false };
  }
  const phoneHeight = height >= MIN_TALL_HEIGHT ? DIAGRAM_HEIGHTS.regular : DIAGRAM_HEIGHTS.compact;
  return {
    diagramHeight: height >= MIN_TABLET_HEIGHT ? DIAGRAM_HEIGHTS.large : phoneHeight,
    isStacked: false,
    isPinned: height / fontScale >= MIN_PINNED_HEIGHT,
  };
}

export function useSheetDiagramHeight(): number {
  const { height } = useWindowLayout();
  return height >= MIN_TALL_HEIGHT ? DIAGRAM_HEIGHTS.regular : DIAGRAM_HEIGHTS.compact;
}
