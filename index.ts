import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import type { Adapters } from '@/adapters/Adapters';
import { createCommonAdapters } from '@/adapters/createCommonAdapters';
import { createPlatformAdapters } from '@/adapters/createPlatformAdapters';
import { App } from '@/app/App';

const commonAdapters = createCommonAdapters('keikocho');
const adapters: Adapters = { ...commonAdapters, ...createPlatformAdapters(commonAdapters.getCurrentTime) };

registerRootComponent(() => createElement(App, { adapters }));
