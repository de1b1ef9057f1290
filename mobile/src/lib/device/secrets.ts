import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { Secrets } from '../services/secrets';

export const secrets: Secrets = { get: getItemAsync, set: setItemAsync, remove: deleteItemAsync };
