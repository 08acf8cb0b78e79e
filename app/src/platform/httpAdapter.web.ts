import { getAdapter } from 'axios';

import type * as Phone from './httpAdapter';

export const httpAdapter: typeof Phone.httpAdapter = getAdapter('xhr');

export const adapterZipsText: typeof Phone.adapterZipsText = false;
