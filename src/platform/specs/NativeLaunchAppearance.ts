import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Stores `appearance` for the next launch: "light", "dark" or "system". No effect before Android 12. */
  storeAppearance(appearance: string): void;
}

/** Null on iOS, which does not implement the module. */
export default TurboModuleRegistry.get<Spec>('NativeLaunchAppearance');
