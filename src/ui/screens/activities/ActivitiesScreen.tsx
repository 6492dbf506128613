import { ListScreen } from '../../components/ListScreen';

export function ActivitiesScreen() {
  return <ListScreen title="Activities">{null}</ListScreen>;
}
