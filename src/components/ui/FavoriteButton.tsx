import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

interface FavoriteButtonProps {
  isFavorite: boolean;
  variant: 'filled' | 'plain';
  onToggle(): void;
}

export function FavoriteButton({ isFavorite, variant, onToggle }: FavoriteButtonProps) {
  const { t } = useTranslation();
  return (
    <IconButton
      role="switch"
      aria-checked={isFavorite}
      icon={isFavorite ? 'star' : 'star-outline'}
      color={isFavorite ? 'brand' : 'textSecondary'}
      label={t('cardList.favorite')}
      variant={variant}
      onPress={onToggle}
    />
  );
}
