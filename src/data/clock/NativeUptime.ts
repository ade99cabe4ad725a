import { TurboModuleRegistry, type TurboModule } from 'react-native';

// React Native's codegen requires the `Native` file prefix and the name `Spec`.
export interface Spec extends TurboModule {
  /** Returns milliseconds since boot, including time asleep. */
  getUptimeMs(): number;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeUptime');
