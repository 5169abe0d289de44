import { z } from 'zod';

export type ModelConfig = { baseUrl: string; apiKey?: string; name: string; visionName?: string };

export type Config = {
  host: string;
  port: number;
  model: ModelConfig | null;
  /** How many reverse proxies stand in front of the server, or their addresses. */
  trustedProxies: number | string[];
  ocrRequestsPerMinute: number;
  modelRequestsPerMinute: number;
  modelCallsPerDay: number;
};

const limitSchema = z.coerce.number('must be a whole number above 0').int().positive();

const proxyAddressSchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const trustedProxiesSchema = z.union(
  [
    z.stringbool().transform(Number),
    z.string().regex(/^\d$/).transform(Number),
    z
      .string()
      .transform((list) => list.split(/\s*,\s*/))
      .pipe(z.array(proxyAddressSchema)),
  ],
  'must be the number of proxies in front of the server, or a list of their addresses',
);

const environmentSchema = z
  .object({
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(8787),
    MODEL_BASE_URL: z.url({ protocol: /^https?$/, error: 'must be an http or https address' }).optional(),
    MODEL_API_KEY: z
      .string()
      .regex(/^[!-~]+$/, 'must hold no spaces or special characters')
      .optional(),
    MODEL_NAME: z.string().optional(),
    MODEL_VISION_NAME: z.string().optional(),
    TRUST_PROXY: trustedProxiesSchema.default(['loopback']),
    OCR_REQUESTS_PER_MINUTE: limitSchema.default(1200),
    MODEL_REQUESTS_PER_MINUTE: limitSchema.default(120),
    MODEL_CALLS_PER_DAY: limitSchema.default(5000),
  })
  .refine((env) => env.MODEL_NAME || !env.MODEL_BASE_URL, {
    path: ['MODEL_NAME'],
    error: 'is needed with MODEL_BASE_URL',
  })
  .refine((env) => env.MODEL_BASE_URL || !(env.MODEL_NAME || env.MODEL_VISION_NAME || env.MODEL_API_KEY), {
    path: ['MODEL_BASE_URL'],
    error: 'is needed with a model’s name or key',
  });

/** Throws an error that names every wrong setting, and never its value. An empty setting counts as absent. */
export function readConfig(environment: Record<string, string | undefined>): Config {
  const settings = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data: env, error } = environmentSchema.safeParse(Object.fromEntries(settings));
  if (error) {
    throw new Error(error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`).join('\n'));
  }

  const { MODEL_BASE_URL: baseUrl, MODEL_NAME: name, MODEL_API_KEY: apiKey } = env;
  return {
    host: env.HOST,
    port: env.PORT,
    model: baseUrl && name ? { baseUrl, name, apiKey, visionName: env.MODEL_VISION_NAME } : null,
    trustedProxies: env.TRUST_PROXY,
    ocrRequestsPerMinute: env.OCR_REQUESTS_PER_MINUTE,
    modelRequestsPerMinute: env.MODEL_REQUESTS_PER_MINUTE,
    modelCallsPerDay: env.MODEL_CALLS_PER_DAY,
  };
}
