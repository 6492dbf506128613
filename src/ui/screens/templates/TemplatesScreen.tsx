import { ListScreen } from '../../components/ListScreen';

export function TemplatesScreen() {
  return <ListScreen title="Templates">{null}</ListScreen>;
}
