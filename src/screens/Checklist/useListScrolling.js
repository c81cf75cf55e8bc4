import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';

/**
 * Scrolls the list that receives `listProps`: to the top on a tab press, and to an appended row
 * after `scrollToNewRow(index)`.
 */
export function useListScrolling() {
  const listRef = useRef(null);
  const targetIndexRef = useRef(null);
  useScrollToTop(listRef);

  function scrollToNewRow(index) {
    targetIndexRef.current = index;
  }

  function clearTarget() {
    targetIndexRef.current = null;
  }

  // Rows vary in height, so a long list measures them in batches and grows after each scroll.
  function handleContentSizeChange(_, contentHeight) {
    if (targetIndexRef.current !== null) {
      listRef.current.scrollToOffset({ offset: contentHeight, animated: false });
    }
  }

  function handleViewableItemsChanged({ viewableItems }) {
    if (viewableItems.some(({ index }) => index === targetIndexRef.current)) {
      clearTarget();
    }
  }

  return {
    scrollToNewRow,
    listProps: {
      ref: listRef,
      onContentSizeChange: handleContentSizeChange,
      onViewableItemsChanged: handleViewableItemsChanged,
      onScrollBeginDrag: clearTarget,
    },
  };
}
