import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../ui/layout';
import type { GalleryItem } from './gallery-item';
import { MediaTile } from './media-tile';
import { MediaViewer } from './media-viewer';
import { RemoveMediaSheet } from './remove-media-sheet';

interface MediaGalleryProps {
  items: GalleryItem[];
  canRemove: (item: GalleryItem) => boolean;
  /** Called after the user confirms. A rejection is shown. */
  onRemove: (item: GalleryItem) => Promise<void> | void;
}

export function MediaGallery({ items, canRemove, onRemove }: MediaGalleryProps): ReactNode {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState<string>();
  const [removalId, setRemovalId] = useState<string>();
  if (items.length === 0) return null;

  const viewableItems = items.flatMap(({ source, ...item }) => (source ? { ...item, source } : []));
  const openIndex = viewableItems.findIndex(({ id }) => id === openId);
  const removalItem = items.find(({ id }) => id === removalId);
  return (
    <Row isWrapping style={styles.grid}>
      {items.map((item, index) => (
        <MediaTile
          key={item.id}
          item={item}
          name={`${t(`media.kind.${item.kind}`)} ${index + 1}`}
          onOpen={() => setOpenId(item.id)}
          onRemove={canRemove(item) ? () => setRemovalId(item.id) : undefined}
        />
      ))}
      {openIndex !== -1 && (
        <MediaViewer
          items={viewableItems}
          initialIndex={openIndex}
          onClose={() => setOpenId(undefined)}
        />
      )}
      {removalItem && (
        <RemoveMediaSheet
          kind={removalItem.kind}
          onRemove={async () => onRemove(removalItem)}
          onClose={() => setRemovalId(undefined)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ grid: { margin: -4 } });
