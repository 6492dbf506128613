import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Stores both for the next launch. `appearance` is "light", "dark" or "system"; `theme` is a `ThemeName`. */
  storeAppearance(appearance: string, theme: string): void;
}

/** Null on iOS, which does not implement the module. */
export default TurboModuleRegistry.get<Spec>('NativeLaunchAppearance');
