import { modelName } from 'expo-device';

/** The model, not the name that its owner gave it: the server stores this value readable. */
export function getDeviceName(): string {
  return modelName ?? 'Phone';
}
