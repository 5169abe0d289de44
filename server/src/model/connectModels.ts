import type { Config } from '../config';
import { createChatModel } from './chatModel';
import type { ChatModel } from './chatModel';
import { createDailyCap } from './dailyCap';

type Models = { model: ChatModel | null; vision: ChatModel | null };

/** The models that the operator named. Both spend the same key, so they share one daily cap. */
export function connectModels(config: Config, now: () => Date): Models {
  if (!config.model) return { model: null, vision: null };

  const { visionName, ...endpoint } = config.model;
  const dailyCap = createDailyCap(config.modelCallsPerDay, now);
  return {
    model: createChatModel(endpoint, dailyCap),
    vision: visionName ? createChatModel({ ...endpoint, name: visionName }, dailyCap) : null,
  };
}
