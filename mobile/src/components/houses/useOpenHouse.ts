import { refetchResources } from '../../api/queryClient';
import { useAppNavigation } from '../../navigation';
import { useCurrentHouse } from '../../stores/currentHouse';

/** Goes to a house's Home. */
export function useOpenHouse(): (house: { id: string }) => void {
  const navigation = useAppNavigation();
  return ({ id }) => {
    const current = useCurrentHouse.getState();
    if (id === current.houseId) navigation.popTo('Home');
    else current.select(id);
    void refetchResources(['houses']);
  };
}
