import { bundleFunctions } from '../config/bundleFunctions';

void bundleFunctions('functions');
