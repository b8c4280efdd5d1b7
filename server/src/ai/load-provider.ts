import { existsSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { SettingsError, type Environment } from '../settings';
import type { AiProvider } from './ai-provider';

interface ProviderModule {
  createAiProvider?: (environment: Environment) => AiProvider | Promise<AiProvider>;
}

/** `modulePath` is the setting `AI_PROVIDER`: absolute, or relative to the working directory. */
export async function loadAiProvider(modulePath: string, environment: Environment): Promise<AiProvider> {
  if (!existsSync(modulePath)) throw new SettingsError('AI_PROVIDER must be the path of an existing module');
  const { createAiProvider } = (await import(pathToFileURL(modulePath).href)) as ProviderModule;
  if (!createAiProvider) throw new SettingsError('AI_PROVIDER must name a module that exports createAiProvider');
  return createAiProvider(environment);
}
