import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

const PAGE_SIZE = 10;

interface PagedListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
}

/** Renders one page at a time, for a list inside a card whose length depends on a file. */
export function PagedList<Item>({ items, renderItem }: PagedListProps<Item>): ReactNode {
  const [requestedPageIndex, setPageIndex] = useState(0);
  const pageCount = Math.ceil(items.length / PAGE_SIZE);
  const pageIndex = Math.min(requestedPageIndex, pageCount - 1);
  return (
    <>
      {items.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE).map(renderItem)}
      {pageCount > 1 && (
        <View className="flex-row items-center justify-between">
          <IconButton
            icon="chevron-back"
            label="Previous page"
            isDisabled={pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
          <AppText color="secondary">
            Page {pageIndex + 1} of {pageCount}
          </AppText>
          <IconButton
            icon="chevron-forward"
            label="Next page"
            isDisabled={pageIndex === pageCount - 1}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
        </View>
      )}
    </>
  );
}
