import type { DateString } from '../../domain/dates';
import { useApp } from '../hooks/useApp';
import { useAppNavigation } from './routes';

/** Returns the function that opens the Day view on a date. */
export function useOpenDate(): (date: DateString) => void {
  const { stores } = useApp();
  const navigation = useAppNavigation();
  return (selectedDate) => {
    stores.view.setState({ selectedDate });
    navigation.navigate('day');
  };
}
