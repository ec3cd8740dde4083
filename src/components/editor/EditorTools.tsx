import { useEditedPhoto } from '../../contexts/EditedPhotoContext';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { Card } from '../../domain/card';
import { hasDateTime } from '../../domain/localDateTime';
import type { AnnotationEditing } from '../../hooks/useAnnotationEditing';
import { useFaceHiding } from '../../hooks/useFaceHiding';
import { useOpenCard } from '../../hooks/useOpenCard';
import { usePlaceChooser } from '../../hooks/usePlaceChooser';
import { useTextContext } from '../../hooks/useTextContext';
import { getTranslator } from '../../i18n/translator';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { DateTimeSheet } from '../details/DateTimeSheet';
import { DetailsSummary } from '../details/DetailsSummary';
import { LayoutSheet } from '../details/LayoutSheet';
import { ReadTextSheet } from './ReadTextSheet';
import { Toolbar } from './Toolbar';
import type { Tool } from './ToolButton';

function getDateBadge(card: Card): Tool['badge'] {
  if (hasDateTime(card)) return 'set';
  return card.dateMode === 'none' ? undefined : 'suggested';
}

interface EditorToolsProps {
  editing: AnnotationEditing;
  onFacesRequested(): void;
}

/** A route step gets the photo tools only; the rest belongs to the route editor. */
export function EditorTools({ editing, onFacesRequested }: EditorToolsProps) {
  const { openSheet } = useRuntime().overlays;
  const { navigate } = useAppNavigation();
  const card = useOpenCard();
  const { language } = useTextContext();
  const isPhotoReady = useEditedPhoto().status === 'ready';
  const faceHiding = useFaceHiding();
  const choosePlace = usePlaceChooser();
  const { addAnnotation } = editing;

  function hideFaces() {
    editing.selectAnnotation(null);
    faceHiding.run([editing.layer]);
    onFacesRequested();
  }

  const addDefaultLabel = () =>
    addAnnotation('text', getTranslator(language)('editor.defaultLabel'));
  const readText = () =>
    openSheet(<ReadTextSheet onSendToPhoto={(line) => addAnnotation('text', line, 'ocr')} />);

  const photoTools: Tool[] = [
    { name: 'arrow', icon: 'arrow-up', onPress: () => addAnnotation('arrow') },
    { name: 'circle', icon: 'ellipse-outline', onPress: () => addAnnotation('circle') },
    { name: 'text', icon: 'text-outline', onPress: addDefaultLabel },
    { name: 'mosaic', icon: 'apps', onPress: () => addAnnotation('mosaic') },
    { name: 'faces', icon: 'happy-outline', isLoading: faceHiding.isRunning, onPress: hideFaces },
    { name: 'readText', icon: 'scan-outline', onPress: readText },
    { name: 'crop', icon: 'crop-outline', onPress: () => navigate('Crop') },
  ];
  const cardTools: Tool[] = [
    {
      name: 'map',
      icon: 'map-outline',
      badge: card.place ? 'set' : undefined,
      onPress: choosePlace,
    },
    {
      name: 'dateTime',
      icon: 'calendar-outline',
      badge: getDateBadge(card),
      onPress: () => openSheet(<DateTimeSheet />),
    },
    { name: 'layout', icon: 'albums-outline', onPress: () => openSheet(<LayoutSheet />) },
  ];
  const enabledPhotoTools = photoTools.map((tool) => ({ ...tool, isDisabled: !isPhotoReady }));

  if (card.kind === 'route') return <Toolbar tools={enabledPhotoTools} />;
  return (
    <>
      <DetailsSummary />
      <Toolbar tools={[...enabledPhotoTools, ...cardTools]} />
    </>
  );
}
