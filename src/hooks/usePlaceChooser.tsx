import { PlaceSheet } from '../components/place/PlaceSheet';
import { useRuntime } from '../contexts/RuntimeContext';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** Returns a function that opens Place search, or the options for the place that the card has. */
export function usePlaceChooser() {
  const { drafts, overlays } = useRuntime();
  const { navigate } = useAppNavigation();
  return () => {
    const place = drafts.getOpenCard()?.place;
    if (place) overlays.openSheet(<PlaceSheet place={place} />);
    else navigate('PlaceSearch');
  };
}
