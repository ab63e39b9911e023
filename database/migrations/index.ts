import { VERSION_1 } from './version1';
import { VERSION_2 } from './version2';

/** The statements at index N migrate `user_version` N to N + 1. Append only: never edit a released entry. */
export const MIGRATIONS: string[][] = [VERSION_1, VERSION_2];
