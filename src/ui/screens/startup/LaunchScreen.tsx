import { AppLogo } from '../../components/AppLogo';
import { LoadingIndicator } from '../../components/LoadingIndicator';

/** Continues the native launch screen, a plain background, and adds the logo if the database opens slowly. */
export function LaunchScreen() {
  return <LoadingIndicator label="Opening Color Blocks" illustration={<AppLogo size={72} />} />;
}
