// uuid needs this before anything imports it.
import 'react-native-get-random-values';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import * as phone from '@/device/phone';
import { Root } from '@/Root';
import type { Services } from '@/services/services';
import { createKeyValueRepository } from '@/storage/keyValue/keyValueRepository';

const services: Services = { ...phone, repository: createKeyValueRepository(AsyncStorage) };

registerRootComponent(() => <Root services={services} />);
