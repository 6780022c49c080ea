import { createConfig } from '@gluestack-style/react';

import { radius, spacing } from './metrics';
import { fonts } from './typography';

/** Our tokens without gluestack's stock component themes, which add about 1 MB of bytecode. */
export const gluestackConfig = createConfig({
  aliases: {},
  tokens: { space: spacing, radii: radius, fonts },
});
