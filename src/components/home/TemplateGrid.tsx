import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SimpleGrid } from 'react-native-super-grid';

import { TEMPLATES, type TemplateCategory } from '../../domain/templates';
import { usePhotoSourceSheet } from '../../hooks/usePhotoSourceSheet';
import { TEMPLATE_ICONS } from '../../theme/icons';
import { SPACING } from '../../theme/metrics';
import { Tile } from '../ui/Tile';

const MIN_TILE_WIDTH = 88;

export function TemplateGrid({ category }: { category: TemplateCategory }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const requestPhotos = usePhotoSourceSheet();
  return (
    <SimpleGrid
      listKey={category}
      data={TEMPLATES.filter((template) => template.category === category)}
      keyExtractor={({ id }) => id}
      itemDimension={MIN_TILE_WIDTH * fontScale}
      maxItemsPerRow={3}
      spacing={SPACING.sm}
      style={styles.grid}
      renderItem={({ item: { id } }) => (
        <Tile
          icon={TEMPLATE_ICONS[id]}
          label={t(`templates.items.${id}.name`)}
          onPress={() => requestPhotos({ type: 'newCard', kind: 'meeting', templateId: id })}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  // The grid adds `spacing` around its outer tiles too.
  grid: { margin: -SPACING.sm },
});
