import { useTranslation } from 'react-i18next';

import { CropCanvas } from '../components/crop/CropCanvas';
import { CanvasArea } from '../components/editor/CanvasArea';
import { AdaptiveRow } from '../components/ui/AdaptiveRow';
import { Button } from '../components/ui/Button';
import { ChipGroup } from '../components/ui/ChipGroup';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { CROP_RATIOS } from '../domain/crop/cropRatios';
import { useCropSelection } from '../hooks/useCropSelection';
import { useTextContext } from '../hooks/useTextContext';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function CropScreen() {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const textContext = useTextContext();
  const { layer, crop, ratio, setCrop, selectRatio, resetCrop, commitCrop } = useCropSelection();

  function handleApply() {
    commitCrop();
    goBack();
  }

  return (
    <Screen
      hasCanvas
      header={
        <ScreenHeader
          title={t('crop.title')}
          isCancelable
          trailing={
            <IconButton icon="refresh-outline" label={t('crop.reset')} onPress={resetCrop} />
          }
        />
      }
      footer={
        <>
          <ChipGroup
            isCentered
            values={CROP_RATIOS}
            selectedValue={ratio}
            getLabel={(value) => (value === 'free' ? t('crop.free') : value)}
            onSelect={selectRatio}
          />
          <AdaptiveRow weights={[2, 3]}>
            <Button label={t('common.cancel')} variant="secondary" onPress={goBack} />
            <Button label={t('crop.apply')} onPress={handleApply} />
          </AdaptiveRow>
        </>
      }
    >
      <CanvasArea>
        {(image) => (
          <CropCanvas
            layer={layer}
            image={image}
            {...textContext}
            crop={crop}
            ratio={ratio}
            onChange={setCrop}
          />
        )}
      </CanvasArea>
    </Screen>
  );
}
