import Menu from 'lucide-react-native/icons/menu';

import { IconButton } from '../components/IconButton';
import { useAppNavigation } from './routes';

export function DrawerButton() {
  const navigation = useAppNavigation();
  return <IconButton icon={Menu} label="Open navigation" onPress={navigation.openDrawer} />;
}
