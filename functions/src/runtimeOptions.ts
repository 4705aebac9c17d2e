import { FUNCTIONS_REGION } from '@abstract/callables/constants';

/** `maxInstances` bounds the bill. An instance serves 80 requests at once. */
export const RUNTIME_OPTIONS = { region: FUNCTIONS_REGION, maxInstances: 10 };
